import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type { z } from 'zod';

import { EngineError } from '../engine';
import { createWangpError, ignoreToolError } from './errors';
import * as schemas from './schemas';

// Loading a model can block WanGP's server thread for longer than the SDK's default of 60 s.
const CALL_TIMEOUT_MS = 5 * 60_000;
const PAGE_LIMIT = 100;

export type WangpClient = ReturnType<typeof createWangpClient>;

export async function connectMcpClient(port: number): Promise<Client> {
  const mcpClient = new Client({ name: 'nearbrush-bridge', version: '1.0.0' });
  const url = new URL(`http://127.0.0.1:${port}/mcp`);
  await mcpClient.connect(new StreamableHTTPClientTransport(url));
  return mcpClient;
}

/** Every call that the bridge makes. Each rejects with an `EngineError` only. */
export function createWangpClient(mcpClient: Pick<Client, 'callTool'>) {
  async function callTool<Value>(name: string, parameters: object, schema: z.ZodType<Value>) {
    const response = await mcpClient
      .callTool({ name, arguments: { ...parameters } }, undefined, { timeout: CALL_TIMEOUT_MS })
      .catch(() => {
        throw new EngineError('interrupted', `No response to ${name}`);
      });
    if (response.isError) throw createWangpError(JSON.stringify(response.content));

    const parsed = schema.safeParse(response.structuredContent);
    if (!parsed.success) throw new EngineError('engine_error', `Invalid response to ${name}`);
    return parsed.data;
  }

  function queryModel<Value>(
    modelType: string,
    action: string,
    schema: z.ZodType<Value>,
    actionArguments?: object,
  ) {
    const parameters = { model_type: modelType, action, arguments: actionArguments };
    return callTool('wangp_model', parameters, schema);
  }

  function queryJob(action: string, actionArguments: object) {
    const parameters = { action, arguments: actionArguments };
    return callTool('wangp_session', parameters, schemas.jobSnapshotSchema);
  }

  // A `request_id` would make WanGP store the prompt on disk without expiry.
  async function submitJob(name: string, parameters: object) {
    return (await callTool(name, { ...parameters, wait: false }, schemas.submissionSchema)).job_id;
  }

  return {
    async listCatalogRows() {
      const pages = await fetchPages((pageArguments) => {
        // A single space matches every model; an empty query would omit the capabilities.
        const parameters = { action: 'search', arguments: { query: ' ', ...pageArguments } };
        return callTool('wangp_models', parameters, schemas.catalogPageSchema);
      });
      return pages.flatMap((page) => page.models);
    },

    async listLoras(modelType: string) {
      const pages = await fetchPages((pageArguments) =>
        queryModel(modelType, 'loras', schemas.loraPageSchema, pageArguments),
      );
      return pages.flatMap((page) => page.loras);
    },

    async listProfileIds(modelType: string) {
      const { profiles } = await queryModel(modelType, 'profiles', schemas.profileListSchema);
      return profiles.map((profile) => profile.id);
    },

    /** Returns the methods whose described call accepts a multiplier of 2. */
    async listUpscalers() {
      const schema = schemas.postprocessListSchema;
      const { actions } = await callTool('wangp_postprocess', { media: 'image' }, schema);
      return Object.entries(actions)
        .filter(([, description]) => /multiplier\*?: [\d.|]*\b2\.0/.test(description))
        .map(([name]) => name);
    },

    getDefaults: (modelType: string) =>
      queryModel(modelType, 'defaults', schemas.modelDefaultsSchema),

    async getProfile(modelType: string, profileId: string) {
      const query = { setting_id: profileId };
      return (await queryModel(modelType, 'profiles', schemas.profileSchema, query)).content;
    },

    /** Returns undefined when the model does not declare `property`. */
    getDefinition: (modelType: string, property: keyof schemas.ModelDefinition) =>
      queryModel(modelType, 'definition', schemas.definitionSchema, { property }).catch(
        ignoreToolError,
      ),

    /** Returns undefined for a model that is unknown, or needs more than a prompt to validate. */
    async isModelInstalled(modelType: string) {
      const settings = { model_type: modelType, prompt: 'x', video_prompt_type: '' };
      const validation = callTool('wangp_validate', { settings }, schemas.validationSchema);
      const availability = (await validation.catch(ignoreToolError))?.tasks[0]?.availability;
      return availability ? availability.status === 'available' : undefined;
    },

    submitGeneration: (settings: schemas.WangpSettings) =>
      submitJob('wangp_generate', { settings }),

    submitMask: (sourcePath: string, keyword: string, name: string) =>
      submitJob('wangp_toolbox', {
        action: 'create_mask',
        arguments: { media_id: sourcePath, keywords: [keyword], name },
      }),

    submitUpscale: (sourcePath: string, upscaler: string) =>
      submitJob('wangp_postprocess', {
        media: sourcePath,
        action: upscaler,
        arguments: { multiplier: 2 },
      }),

    /** Resolves when the job ends, or after one second. */
    pollJob: (jobId: string) => queryJob('get_job', { job_id: jobId, wait_s: 1, event_limit: 0 }),

    cancelJob: (jobId: string) => queryJob('cancel_job', { job_id: jobId }),
  };
}

async function fetchPages<Page extends schemas.Page>(
  fetchPage: (pageArguments: { limit: number; cursor?: string }) => Promise<Page>,
  cursor?: string,
): Promise<Page[]> {
  const page = await fetchPage({ limit: PAGE_LIMIT, cursor });
  return page.next_cursor ? [page, ...(await fetchPages(fetchPage, page.next_cursor))] : [page];
}
