import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';
import { beforeEach, expect, it, vi } from 'vitest';

import { permissions } from '../permissions';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.CAMERA', PHOTO_LIBRARY_ADD_ONLY: 'ios.PHOTO_LIBRARY_ADD_ONLY' },
    ANDROID: { CAMERA: 'android.CAMERA', WRITE_EXTERNAL_STORAGE: 'android.WRITE_EXTERNAL_STORAGE' },
  },
  check: vi.fn(),
  checkNotifications: vi.fn(),
  request: vi.fn(),
  requestNotifications: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
  Object.assign(Platform, { OS: 'ios', Version: '15.1' });
});

it.each([
  ['camera', 'ios', '15.1', 'ios.CAMERA'],
  ['photoLibrary', 'ios', '15.1', 'ios.PHOTO_LIBRARY_ADD_ONLY'],
  ['camera', 'android', 24, 'android.CAMERA'],
  ['camera', 'android', 36, 'android.CAMERA'],
  ['photoLibrary', 'android', 28, 'android.WRITE_EXTERNAL_STORAGE'],
])('maps %s on %s %s to %s', async (name, OS, Version, expectedPermission) => {
  Object.assign(Platform, { OS, Version });

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledExactlyOnceWith(expectedPermission);
});

it.each([29, 33, 36])('grants photoLibrary on android %d without a request', async (Version) => {
  Object.assign(Platform, { OS: 'android', Version });

  expect(await permissions.requestPermission('photoLibrary')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('resolves the status %s to %s', async (status, expectedResult) => {
  request.mockResolvedValue(status);
  requestNotifications.mockResolvedValue({ status });

  expect(await permissions.requestPermission('camera')).toBe(expectedResult);
  expect(await permissions.requestPermission('notifications')).toBe(expectedResult);
});

it.each(['camera', 'photoLibrary', 'notifications'])('checks %s without a prompt', async (name) => {
  check.mockResolvedValue('denied');
  checkNotifications.mockResolvedValue({ status: 'denied' });

  expect(await permissions.hasPermission(name)).toBe(false);
  expect(request).not.toHaveBeenCalled();
  expect(requestNotifications).not.toHaveBeenCalled();
});
