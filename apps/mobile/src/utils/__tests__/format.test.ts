import { MEGABYTE } from '@nearbrush/protocol';
import { expect, it } from 'vitest';

import {
  formatBytes,
  formatDay,
  formatDuration,
  formatPromptTitle,
  formatTimeAgo,
  formatVideoLength,
  joinCaption,
} from '../format';

const NOW = new Date('2026-03-01T00:30');

it.each([
  [0, '1 s'],
  [59.4, '59 s'],
  [59.5, '1 min'],
  [3569, '59 min'],
  [3570, '1 h 0 min'],
  [9000, '2 h 30 min'],
])('formats a duration of %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [5.06, '0:05'],
  [59.6, '1:00'],
])('formats a video length of %d seconds as %s', (durationSec, expected) => {
  expect(formatVideoLength(durationSec)).toBe(expected);
});

it.each([
  [-600, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3600, '1 h ago'],
  [86_400, '1 day ago'],
  [3 * 86_400, '3 days ago'],
])('formats %d elapsed seconds as "%s"', (elapsedSec, expected) => {
  expect(formatTimeAgo(new Date(NOW - elapsedSec * 1000).toISOString(), NOW)).toBe(expected);
});

it.each([
  ['2026-03-01T00:00', 'Today'],
  ['2026-02-28T23:59', 'Yesterday'],
  ['2026-02-28T00:00', 'Yesterday'],
])('formats the local time %s as %s', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW)).toBe(expected);
});

it('includes the year of a day only when it is not the current year', () => {
  expect(formatDay('2026-02-27T12:00', NOW)).not.toContain('2026');
  expect(formatDay('2025-02-27T12:00', NOW)).toContain('2025');
});

it.each([
  [0, '0 MB'],
  [1, '1 MB'],
  [1536 * MEGABYTE, '1.5 GB'],
  [12_700 * MEGABYTE, '12 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

it('skips the absent parts of a caption', () => {
  expect(joinCaption('Edit', undefined, false, '', 'Speed')).toBe('Edit · Speed');
});

it('puts a prompt title on one line', () => {
  expect(formatPromptTitle(' A red\n\tfox ')).toBe('A red fox');
});

it('truncates a prompt title after 120 code points', () => {
  const longestTitle = '🦊'.repeat(120);

  expect(formatPromptTitle(longestTitle)).toBe(longestTitle);
  expect(formatPromptTitle(`${longestTitle}🦊`)).toBe(`${longestTitle}…`);
});
