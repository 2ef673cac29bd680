import { expect, it } from 'vitest';

import { diffPrompts } from '../promptDiff';

const MARKERS = { added: '+', removed: '-' };

function formatDiff(basePrompt, prompt) {
  return diffPrompts(basePrompt, prompt)
    .map(({ type, text }) => (type === 'unchanged' ? text : `[${MARKERS[type]}${text}]`))
    .join('');
}

it.each([
  ['A red fox', 'A red fox', 'A red fox'],
  ['A red fox', 'A white fox', 'A [-red][+white] fox'],
  ['A red fox', 'A red fox in snow', 'A red fox [+in snow]'],
  ['A small red fox', 'A red fox', 'A [-small ]red fox'],
  ['A red fox', 'A red\n  fox', 'A red fox'],
])('diffs %j and %j as %j', (basePrompt, prompt, expectedDiff) => {
  expect(formatDiff(basePrompt, prompt)).toBe(expectedDiff);
});

it('shortens the context around a change in a long prompt, between words', () => {
  const context = ' forest'.repeat(140);

  expect(formatDiff(`${context} red${context}`, `${context} white${context}`)).toBe(
    '… forest forest forest [-red][+white] forest forest forest …',
  );
});

it('shows a change at the end of a long Chinese prompt', () => {
  const context = '森林里的狐狸'.repeat(50);

  expect(formatDiff(`${context}红色`, `${context}白色`)).toMatch(/\[-红.*\[\+白/);
});

it('shows only the start of a prompt that is unrelated to its base', () => {
  expect(formatDiff('fox '.repeat(100), 'owl '.repeat(100))).toBe(`[+${'owl '.repeat(30)}…]`);
});

it('never splits a surrogate pair', () => {
  const prompt = `a${'🦊'.repeat(200)}`;

  expect(formatDiff(prompt, prompt)).toBe(`a${'🦊'.repeat(119)}…`);
});
