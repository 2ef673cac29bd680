import path from 'node:path';

import { cancel } from '@clack/prompts';

import { readConfig } from './config';
import { CONFIG_FILE_NAME, openDataDirectory } from './dataDirectory';
import { type Flags, parseFlags, USAGE } from './flags';
import { runBridge } from './runBridge';
import { resolveRunOptions } from './runOptions';
import { CancelledError } from './terminal';
import { UserError } from './userError';

// A signal's default action would skip the `exit` listener that ends WanGP.
let handleExitSignal: () => void = () => process.exit(1);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => handleExitSignal());

async function startBridge(flags: Flags) {
  const configFilePath = path.join(flags.dataDirectory, CONFIG_FILE_NAME);
  const config = readConfig(configFilePath);
  const database = openDataDirectory(flags.dataDirectory);
  process.on('exit', () => database.close());

  const options = await resolveRunOptions(flags, configFilePath, config);
  await runBridge(database, options, new Promise((resolve) => (handleExitSignal = resolve)));
}

try {
  const flags = parseFlags(process.argv.slice(2));
  if (flags.shouldShowHelp) console.log(USAGE);
  else await startBridge(flags);
  process.exit(0);
} catch (error) {
  if (error instanceof CancelledError) cancel('Setup was cancelled, and nothing was saved.');
  else console.error(error instanceof UserError ? error.message : error);
  process.exit(1);
}
