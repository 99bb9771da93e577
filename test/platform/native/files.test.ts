import { appendFile, exists, read, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { nativeFiles } from '../../../src/platform/native/nativeFiles';
import { nativeFontLoader } from '../../../src/platform/native/nativeFontLoader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  appendFile: jest.fn(),
  exists: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
  readFile: async path => `file ${path}`,
  readFileAssets: async path => `asset ${path}`,
}));

const allBytes = Uint8Array.from({ length: 256 }, (_, index) => index);
const allBytesBase64 = Buffer.from(allBytes).toString('base64');

test('bytes are appended as base64', async () => {
  await nativeFiles.appendBytes('/file', allBytes);

  expect(appendFile).toHaveBeenCalledWith('/file', allBytesBase64, 'base64');
});

test('a failed append rejects', async () => {
  appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(nativeFiles.appendBytes('/file', allBytes)).rejects.toThrow(
    'ENOSPC',
  );
});

test('a ranged read passes the length before the position', async () => {
  read.mockResolvedValueOnce(allBytesBase64);

  expect([...(await nativeFiles.readBytes('/file', 1_000, 256))]).toEqual([
    ...allBytes,
  ]);
  expect(read).toHaveBeenCalledWith('/file', 256, 1_000, 'base64');
});

test('on Android a read past 2 GiB rejects', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(nativeFiles.readBytes('/file', 2 ** 31, 1)).rejects.toThrow(
    'position 2147483648',
  );
});

test('a path that does not exist is not unlinked', async () => {
  exists.mockResolvedValueOnce(false);

  await nativeFiles.removePath('/missing');

  expect(unlink).not.toHaveBeenCalled();
});

test.each([
  ['android', 'asset fonts/Inter-Regular.ttf'],
  ['ios', 'file /bundle/Inter-Regular.ttf'],
])('on %s a font is read from the %s', async (system, expected) => {
  jest.replaceProperty(Platform, 'OS', system);

  expect(await nativeFontLoader.readFontBase64('Inter-Regular')).toBe(expected);
});
