import { appendFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { queryModel, searchModels, UPSCALERS, validateSettings } from './catalog';
import { cancelJob, getJob, startGeneration, startMask, startUpscale } from './jobs';
import { flags } from './launchOptions';
import { type Arguments, throwError } from './toolCall';

interface JsonRpcRequest {
  id?: number;
  method: string;
  params: { protocolVersion?: string; name: string; arguments?: Arguments };
}

const SERVER_DESCRIPTION = {
  serverInfo: { name: 'Fake WanGP', version: '1' },
  capabilities: { tools: {} },
};

function runTool(name: string, parameters: Arguments): object {
  const { action, media } = parameters;
  const actionArguments = parameters.arguments as Arguments;
  const settings = parameters.settings as Arguments;
  if (parameters.wait === false && !flags['mcp-async']) throwError('wait: false needs --mcp-async');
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
      return throwError(`No tool ${name}`);
  }
}

/** A failure is text with `isError`, and has no code. */
async function callTool(name: string, parameters: Arguments = {}) {
  try {
    return { content: [], structuredContent: { ...(await runTool(name, parameters)) } };
  } catch (error) {
    return { content: [{ type: 'text', text: String(error) }], isError: true };
  }
}

if (flags['mcp-host'] !== '127.0.0.1') throwError('Expected --mcp-host 127.0.0.1');
writeFileSync('pid', String(process.pid));

// Stateless streamable HTTP: each request gets one JSON response, and a notification gets none.
createServer(async (request, response) => {
  if (request.method !== 'POST' || request.url !== '/mcp') return response.writeHead(405).end();
  const { id, method, params } = (await json(request).catch(() => ({}))) as JsonRpcRequest;
  if (id === undefined) return response.writeHead(202).end();

  const result =
    method === 'initialize'
      ? { ...SERVER_DESCRIPTION, protocolVersion: params.protocolVersion }
      : await callTool(params.name, params.arguments);
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({ jsonrpc: '2.0', id, result }));
}).listen(Number(flags['mcp-port']), flags['mcp-host']);
