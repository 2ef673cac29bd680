import { stripVTControlCharacters } from 'node:util';

import { isCancel } from '@clack/prompts';

export class CancelledError extends Error {}

let deferredLines: string[] | undefined;

export function hasTerminal(): boolean {
  return Boolean(process.stdin.isTTY && process.stdout.isTTY);
}

/** Removes what could move the cursor, begin another line or reverse the text's direction. */
export function stripControlCharacters(text: string): string {
  return stripVTControlCharacters(text).replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, '');
}

export function printEvent(message: string): void {
  const line = `${new Date().toTimeString().slice(0, 8)}  ${stripControlCharacters(message)}`;
  if (deferredLines) deferredLines.push(line);
  else console.log(line);
}

/** Defers event lines while `action` runs, because they would corrupt a question on the screen. */
export async function deferEvents(action: () => Promise<void>): Promise<void> {
  const lines: string[] = (deferredLines = []);
  try {
    await action();
  } finally {
    deferredLines = undefined;
    for (const line of lines) console.log(line);
  }
}

/** Throws `CancelledError` when the user presses Escape or Ctrl-C. */
export async function getAnswer<Answer>(question: Promise<Answer>) {
  const answer = await question;
  if (isCancel(answer)) throw new CancelledError();
  return answer as Exclude<Answer, symbol>;
}
