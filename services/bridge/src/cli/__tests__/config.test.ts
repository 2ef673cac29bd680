import os from 'node:os';
import path from 'node:path';

import { expect, it } from 'vitest';

import { readConfig } from '../config';
import { createTemporaryDirectory } from './temporaryDirectory';

const formatConfig = (entry) => `{\r\n"allowDownloads": true,\r\n"models": {},\r\n${entry}\r\n}`;

function readContent(content) {
  return readConfig(path.join(createTemporaryDirectory({ 'config.json': content }), 'config.json'));
}

it('reads a file with a byte order mark and CRLF', () => {
  expect(readContent(`\ufeff${formatConfig('"port": 5000')}`).port).toBe(5000);
});

it('expands ~ in a path', () => {
  const { wangpDirectory } = readContent(formatConfig('"wangpDirectory": "~/Wan2GP"'));

  expect(wangpDirectory).toBe(path.join(os.homedir(), 'Wan2GP'));
});

it.each([
  [String.raw`"python": "C:\WanGP\python.exe"`, /backslash twice/],
  [String.raw`"python": "C:\users\python.exe"`, /backslash twice/],
  [String.raw`"wangpDirectory": "C:\tools\new"`, /backslash twice.*wangpDirectory/s],
  ['"prot": 5000', /Unrecognized key: "prot"/],
  ['"port": "5000"', /expected number.*port/s],
  ['"models": { "video": {} }', /models\.video\.modelType/],
  ['"port": 5000,', /config\.json is not valid.*JSON.*Correct the file/s],
])('names the cause when it refuses %s', (entry, expectedMessage) => {
  expect(() => readContent(formatConfig(entry))).toThrow(expectedMessage);
});

it('asks for UTF-8 when the file is UTF-16', () => {
  const content = Buffer.from(`\ufeff${formatConfig('"port": 5000')}`, 'utf16le');

  expect(() => readContent(content)).toThrow(/Save it with the UTF-8 encoding/);
});
