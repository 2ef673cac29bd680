import path from 'node:path';

import { outro } from '@clack/prompts';
import { DEFAULT_PORT } from '@nearbrush/protocol';

import { type Config, writeConfig } from './config';
import { CONFIGURE_COMMAND } from './eventMessages';
import type { Flags } from './flags';
import { getPythonProblem, getWangpDirectoryProblem } from './installation';
import { runSetup } from './setup';
import { hasTerminal } from './terminal';
import { UserError } from './userError';

export type RunOptions = Awaited<ReturnType<typeof resolveRunOptions>>;

/** Combines the flags, config.json and, where those are not enough, the owner's answers. */
export async function resolveRunOptions(flags: Flags, configFilePath: string, config?: Config) {
  const commonOptions = {
    host: flags.host ?? config?.host ?? '0.0.0.0',
    port: flags.port ?? config?.port ?? DEFAULT_PORT,
    shouldPair: flags.shouldPair,
    dataDirectory: flags.dataDirectory,
    engineDirectory: path.join(flags.dataDirectory, 'engine'),
  };
  const wangpDirectory = flags.wangpDirectory ?? config?.wangpDirectory;
  const python = flags.python ?? config?.python;

  if (config && wangpDirectory && python && !flags.shouldConfigure) {
    const problem = getWangpDirectoryProblem(wangpDirectory) ?? getPythonProblem(python);
    if (problem) throw new UserError(`${problem}\nTo change a path, run ${CONFIGURE_COMMAND}.`);
    return { ...config, ...commonOptions, wangpDirectory, python };
  }

  if (!hasTerminal()) {
    throw new UserError(
      `Setup has questions, and there is no terminal to ask them in. Run ${CONFIGURE_COMMAND} in one, ` +
        `or write ${configFilePath} with wangpDirectory, python and models, as docs/bridge.md describes.`,
    );
  }
  const { answers, runningWangp } = await runSetup(flags, commonOptions.engineDirectory, config);
  writeConfig(configFilePath, { ...config, ...answers });
  outro(`Saved in ${configFilePath}`);
  return { ...answers, ...commonOptions, runningWangp };
}
