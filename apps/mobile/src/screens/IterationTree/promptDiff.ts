import { diffWords } from 'diff';

const CONTEXT_CODE_POINTS = 24;
const MAX_CHANGE_CODE_POINTS = 120;
// Bounds the diff's running time. Prompts that differ by more words than this are unrelated.
const MAX_EDIT_LENGTH = 60;

export interface DiffSegment {
  type: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** A word-level diff, in which long runs are shortened so that the changes stay visible. */
export function diffPrompts(basePrompt: string, prompt: string): DiffSegment[] {
  const changes = diffWords(basePrompt, prompt, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) return [{ type: 'added', text: shortenText(prompt, MAX_CHANGE_CODE_POINTS, 0) }];
  if (changes.length === 1)
    return [{ type: 'unchanged', text: shortenText(prompt, MAX_CHANGE_CODE_POINTS, 0) }];

  return changes.map(({ added, removed, value }, index) => {
    if (added) return { type: 'added', text: shortenText(value, MAX_CHANGE_CODE_POINTS, 0) };
    if (removed) return { type: 'removed', text: shortenText(value, 2 * CONTEXT_CODE_POINTS, 0) };
    const headLength = index === 0 ? 0 : CONTEXT_CODE_POINTS;
    const tailLength = index === changes.length - 1 ? 0 : CONTEXT_CODE_POINTS;
    return { type: 'unchanged', text: shortenText(value, headLength, tailLength) };
  });
}

/** Replaces the middle of `text` with an ellipsis, between words where the text has spaces. */
function shortenText(text: string, headLength: number, tailLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  if (codePoints.length <= headLength + tailLength + CONTEXT_CODE_POINTS)
    return codePoints.join('');
  const head = codePoints.slice(0, headLength).join('');
  const tail = codePoints.slice(codePoints.length - tailLength).join('');
  return `${head.replace(/ \S*$/, ' ')}…${tail.replace(/^\S* /, ' ')}`;
}
