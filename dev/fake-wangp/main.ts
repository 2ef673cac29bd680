import { appendFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { Server } from '@modelcontextprotocol/sdk/server/index.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { CallToolRequestSchema, type CallToolResult } from '@modelcontextprotocol/sdk/types.js';

import { queryModel, searchModels, UPSCALERS, validateSettings } from './catalog';
import { cancelJob, getJob, startGeneration, startMask, startUpscale } from './jobs';
import { flags } from './launchOptions';
import { type Arguments, fail } from './toolCall';

function runTool(name: string, parameters: Arguments): object {
  const { action, media } = parameters;
  const actionArguments = parameters.arguments as Arguments;
  const settings = parameters.settings as Arguments;
  if (parameters.wait === false && !flags['mcp-async']) fail('wait: false needs --mcp-async');
  if (parameters.request_id) appendFileSync('receipts.jsonl', `${JSON.stringify(parameters)}\n`);

  switch (name) {
    case 'wangp_models':
      return searchModels(actionArguments);
    case 'wangp_model':
      return queryModel(parameters.model_type, action, actionArguments);
    case 'wangp_validate':
      return validateSettings(settings);
    case 'wangp_generate':
      return startGeneration(settings);
    case 'wangp_toolbox':
      return startMask(actionArguments);
    case 'wangp_postprocess':
      return action ? startUpscale(media, action) : { actions: UPSCALERS };
    case 'wangp_session':
      return action === 'cancel_job' ? cancelJob(actionArguments) : getJob(actionArguments);
    default:
      return fail(`No tool ${name}`);
  }
}

/** A failure is text with `isError`, and has no code. */
async function callTool(name: string, parameters: Arguments = {}): Promise<CallToolResult> {
  try {
    return { content: [], structuredContent: { ...(await runTool(name, parameters)) } };
  } catch (error) {
    return { content: [{ type: 'text', text: String(error) }], isError: true };
  }
}

if (flags['mcp-host'] !== '127.0.0.1') fail('Expected --mcp-host 127.0.0.1');
writeFileSync('pid', String(process.pid));

createServer(async (request, response) => {
  const server = new Server({ name: 'Fake WanGP', version: '1' }, { capabilities: { tools: {} } });
  server.setRequestHandler(CallToolRequestSchema, ({ params }) =>
    callTool(params.name, params.arguments),
  );
  const transport = new StreamableHTTPServerTransport({ enableJsonResponse: true });
  response.on('close', () => void server.close());
  await server.connect(transport);
  await transport.handleRequest(request, response);
}).listen(Number(flags['mcp-port']), flags['mcp-host']);
