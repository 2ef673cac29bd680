import { parseArgs } from 'node:util';

import { DEFAULT_PORT, parsePort } from '@nearbrush/protocol';
import envPaths from 'env-paths';

import { resolveUserCommand, resolveUserPath } from './paths';
import { UserError } from './userError';

const DEFAULT_DATA_DIRECTORY = envPaths('nearbrush', { suffix: '' }).data;

export const USAGE = `Usage: npm run bridge -- [configure] [options]

  configure                 Ask the setup questions again
  --wangp-directory <path>  The folder that holds WanGP's wgp.py
  --python <path>           The Python that runs WanGP
  --host <address>          The address to listen on (default: every IPv4 address)
  --port <number>           The port to listen on (default: ${DEFAULT_PORT})
  --data-directory <path>   Where settings, jobs and media are kept
                            (default: ${DEFAULT_DATA_DIRECTORY})
  --pair                    Show a pairing code even though a phone is paired
  --help                    Show this text`;

const OPTIONS = {
  'wangp-directory': { type: 'string' },
  python: { type: 'string' },
  host: { type: 'string' },
  port: { type: 'string' },
  'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
  pair: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

export type Flags = ReturnType<typeof parseFlags>;

export function parseFlags(args: string[]) {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    const command = positionals.join(' ');
    if (command && command !== 'configure') throw new Error(`Unknown command "${command}".`);
    const [emptyName] = Object.entries(values).find(([, value]) => value === '') ?? [];
    if (emptyName) throw new Error(`--${emptyName} needs a value.`);
    const port = values.port ? parsePort(values.port) : undefined;
    if (values.port && !port) throw new Error('--port must be a number from 1 to 65535.');

    return {
      shouldConfigure: command === 'configure',
      shouldPair: values.pair,
      shouldShowHelp: values.help,
      dataDirectory: resolveUserPath(values['data-directory']),
      wangpDirectory: values['wangp-directory'] && resolveUserPath(values['wangp-directory']),
      python: values.python && resolveUserCommand(values.python),
      host: values.host,
      port,
    };
  } catch (error) {
    const [firstSentence] = (error as Error).message.split('. ');
    throw new UserError(`${firstSentence}\n\n${USAGE}`);
  }
}
