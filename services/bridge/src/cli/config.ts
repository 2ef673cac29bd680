import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { portSchema } from '@nearbrush/protocol';
import { z } from 'zod';

import { selectionSchema } from '../engine/wangp/selection';
import { resolveUserCommand, resolveUserPath } from './paths';
import { stripControlCharacters } from './terminal';
import { UserError } from './userError';

const BACKSLASH_HINT = 'Write each backslash twice, as in "C:\\\\WanGP", or use "C:/WanGP".';

// "C:\tools\new" is valid JSON, and holds a tab and a line break.
const pathSchema = z
  .string()
  .min(1)
  .regex(/^\P{Cc}*$/u, BACKSLASH_HINT);

const configSchema = selectionSchema.extend({
  wangpDirectory: pathSchema.optional(),
  python: pathSchema.optional(),
  host: z.string().trim().min(1).optional(),
  port: portSchema.optional(),
});
export type Config = z.infer<typeof configSchema>;

/** Returns undefined when the file does not exist. Relative paths start at the file's directory. */
export function readConfig(filePath: string): Config | undefined {
  if (!existsSync(filePath)) return undefined;
  const text = new TextDecoder().decode(readFileSync(filePath));

  try {
    const { wangpDirectory, python, ...config } = configSchema.parse(JSON.parse(text));
    const baseDirectory = path.dirname(filePath);
    return {
      ...config,
      wangpDirectory: wangpDirectory && resolveUserPath(wangpDirectory, baseDirectory),
      python: python && resolveUserCommand(python, baseDirectory),
    };
  } catch (error) {
    throw new UserError(
      `${filePath} is not valid:\n${describeProblem(error as Error, text)}\n` +
        'Correct the file, or delete it to answer the setup questions again.',
    );
  }
}

export function writeConfig(filePath: string, config: Config): void {
  writeFileSync(filePath, `${JSON.stringify(config, null, 2)}\n`);
}

function describeProblem(error: Error, text: string): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (text.includes('\0')) return 'It is not UTF-8 text. Save it with the UTF-8 encoding.';
  const message = stripControlCharacters(error.message);
  return /escape/i.test(message) ? `${message}. ${BACKSLASH_HINT}` : message;
}
