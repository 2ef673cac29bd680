import { exists, mkdir, moveFile, read, unlink } from 'react-native-fs';
import { beforeEach, expect, it, vi } from 'vitest';

import { fileStore } from '../fileStore';

vi.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: vi.fn(),
  mkdir: vi.fn(),
  moveFile: vi.fn(),
  read: vi.fn(),
  readdir: vi.fn(),
  unlink: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

it('excludes a created directory from backups', async () => {
  await fileStore.createDirectory('/documents/media');

  expect(mkdir).toHaveBeenCalledWith('/documents/media', { NSURLIsExcludedFromBackupKey: true });
});

it('keeps header bytes above 127', async () => {
  read.mockResolvedValue('\x89P\x00\xff');

  expect(await fileStore.readFileHeader('/a.png', 4)).toEqual(Uint8Array.of(0x89, 0x50, 0, 0xff));
});

it('deletes the destination before a move', async () => {
  await fileStore.moveFile('/source', '/destination');

  expect(unlink).toHaveBeenCalledExactlyOnceWith('/destination');
  expect(unlink).toHaveBeenCalledBefore(moveFile);
});

it('resolves when the path to delete is missing', async () => {
  unlink.mockRejectedValue(new Error('File does not exist'));
  exists.mockResolvedValue(false);

  await expect(fileStore.deletePath('/a.png')).resolves.toBeUndefined();
});

it('rejects when the path remains after a failed deletion', async () => {
  unlink.mockRejectedValue(new Error('Permission denied'));
  exists.mockResolvedValue(true);

  await expect(fileStore.deletePath('/a.png')).rejects.toThrow('Permission denied');
});

it('percent-encodes a file URI', () => {
  expect(fileStore.getFileUri('/My Files/#1.png')).toBe('file:///My%20Files/%231.png');
});
