import { confirm, intro, log, select, spinner, text } from '@clack/prompts';

import { listCandidates } from '../engine/wangp/candidates';
import { type LaunchOptions, launchWangp } from '../engine/wangp/process';
import type { Config } from './config';
import type { Flags } from './flags';
import {
  findPythonExecutables,
  findWangpDirectories,
  getPythonProblem,
  getWangpDirectoryProblem,
} from './installation';
import { askForModels } from './modelQuestions';
import { resolveUserCommand, resolveUserPath } from './paths';
import { getAnswer } from './terminal';
import { UserError } from './userError';

const DOWNLOAD_NOTICE = `Nearbrush installs nothing. WanGP downloads what it lacks from its own sources
on first use: models, upscalers, and the mask model that Auto-mask needs.
One download can be tens of gigabytes. None carries your prompts or images.`;

interface PathQuestion {
  message: string;
  flagValue?: string;
  suggestions: (string | undefined)[];
  resolvePath(text: string): string;
  getProblem(path: string): string | undefined;
}

/** Asks the first-run questions. The WanGP that supplied the catalog is returned still running. */
export async function runSetup(flags: Flags, engineDirectory: string, previous?: Config) {
  intro('Set up Nearbrush Bridge');
  log.message('The bridge runs your phone’s generations in WanGP, on this computer.');

  const wangpDirectory = await askForPath({
    message: 'Which folder is WanGP in?',
    flagValue: flags.wangpDirectory,
    suggestions: [previous?.wangpDirectory, ...findWangpDirectories()],
    resolvePath: resolveUserPath,
    getProblem: getWangpDirectoryProblem,
  });
  const python = await askForPath({
    message: 'Which Python runs WanGP?',
    flagValue: flags.python,
    suggestions: [previous?.python, ...findPythonExecutables(wangpDirectory)],
    resolvePath: resolveUserCommand,
    getProblem: getPythonProblem,
  });

  log.info(DOWNLOAD_NOTICE);
  const allowDownloads = await getAnswer(
    confirm({
      message: 'Let WanGP download what it lacks?',
      initialValue: previous?.allowDownloads ?? false,
    }),
  );

  const answers = { wangpDirectory, python, allowDownloads };
  const { wangp, candidates } = await readCatalog({ ...answers, engineDirectory });
  const selection = await askForModels(wangp.client, candidates, allowDownloads);
  return { answers: { ...answers, ...selection }, runningWangp: wangp };
}

async function askForPath(question: PathQuestion): Promise<string> {
  const { message, flagValue, suggestions, resolvePath, getProblem } = question;
  if (flagValue) {
    const problem = getProblem(flagValue);
    if (problem) throw new UserError(problem);
    return flagValue;
  }

  const options = [...new Set(suggestions)].flatMap((value) =>
    value && !getProblem(value) ? { value, label: value } : [],
  );
  if (options.length > 0) {
    options.push({ value: '', label: 'Another one…' });
    const selectedPath = await getAnswer(select({ message, options }));
    if (selectedPath) return selectedPath;
  }

  const validate = (value = '') =>
    value.trim() ? getProblem(resolvePath(value)) : 'Enter a path.';
  const answer = text({ message: `${message} Type or paste its path.`, validate });
  return resolvePath(await getAnswer(answer));
}

async function readCatalog(launchOptions: LaunchOptions) {
  const indicator = spinner({ indicator: 'timer' });
  indicator.start('Starting WanGP');
  const rethrowWithAdvice =
    (summary: string, advice: string) =>
    (error: Error): never => {
      indicator.error(summary);
      throw new UserError(`${error.message}\n${advice}`);
    };

  const wangp = await launchWangp(launchOptions).catch(
    rethrowWithAdvice('WanGP did not start', 'Check that this Python is the one that runs WanGP.'),
  );
  indicator.message('Reading WanGP’s models');
  const candidates = await listCandidates(wangp.client, process.platform).catch(
    rethrowWithAdvice(
      'WanGP did not list its models',
      'Update WanGP and Nearbrush, then try again.',
    ),
  );
  indicator.stop('WanGP is running');
  return { wangp, candidates };
}
