import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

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

// `--config` replaces the owner's file without merging, so a partial copy lacks `attention_mode`.
const configSchema = z.object({
  attention_mode: z.string(),
  save_path: z.string(),
  metadata_type: z.string(),
  notification_on_generation: z.boolean(),
});

const configText = readFileSync(path.join(flags.config, 'wgp_config.json'), 'utf8');
export const config = configSchema.parse(JSON.parse(configText));
