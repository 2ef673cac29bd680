import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { throwError } from './toolCall';

export const { values: flags } = parseArgs({
  options: {
    mcp: { type: 'boolean' },
    'mcp-api-version': { type: 'string' },
    'mcp-async': { type: 'boolean' },
    'mcp-host': { type: 'string' },
    'mcp-port': { type: 'string' },
    'mcp-transport': { type: 'string' },
    config: { type: 'string', default: '.' },
  },
});

export const config: {
  attention_mode?: string;
  save_path: string;
  metadata_type: string;
  notification_on_generation: boolean;
} = JSON.parse(readFileSync(path.join(flags.config, 'wgp_config.json'), 'utf8'));

// `--config` replaces the owner's file without merging, so a partial copy is not enough.
if (!config.attention_mode) throwError('wgp_config.json lacks attention_mode');
