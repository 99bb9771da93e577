import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { nativeFilePicker } from '../../../src/platform/native/nativeFilePicker';
import { nativeShareSheet } from '../../../src/platform/native/nativeShareSheet';
import { nativeVideoPicker } from '../../../src/platform/native/nativeVideoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readDir: jest.fn(async () => []),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(async () => [{ uri: 'content://backup' }]),
  keepLocalCopy: jest.fn(),
}));

describe('video picker', () => {
  test.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'others' }, { status: 'failed' }],
    [{ assets: [] }, { status: 'failed' }],
    [
      { assets: [{ uri: 'file:///tmp/OP%2010.mov' }] },
      { status: 'picked', temporaryPath: '/tmp/OP 10.mov' },
    ],
  ])('the response %j gives %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValueOnce(response);

    expect(await nativeVideoPicker.pickVideo()).toEqual(expected);
  });

  test('Android’s other copies are removed', async () => {
    const names = [
      'rn_image_picker_lib_temp_1.mp4',
      'rn_image_picker_lib_temp_2.mp4',
      'exports',
    ];
    readDir.mockResolvedValueOnce(
      names.map(name => ({ name, path: `/cache/${name}` })),
    );
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: `file:///cache/${names[1]}` }],
    });

    await nativeVideoPicker.pickVideo();

    expect(unlink.mock.calls).toEqual([[`/cache/${names[0]}`]]);
  });
});

describe('file picker', () => {
  test('a cancel gives null', async () => {
    pick.mockRejectedValueOnce(
      Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    );

    expect(await nativeFilePicker.pickFile()).toBeNull();
  });

  test('any other error rejects', async () => {
    pick.mockRejectedValueOnce(new Error('No activity.'));

    await expect(nativeFilePicker.pickFile()).rejects.toThrow('No activity.');
  });

  test('a failed copy rejects', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'No space.' },
    ]);

    await expect(nativeFilePicker.pickFile()).rejects.toThrow('No space.');
  });

  test('a copy gives its decoded path', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///App%20Cache/picked-file' },
    ]);

    expect(await nativeFilePicker.pickFile()).toBe('/App Cache/picked-file');
  });
});

describe('share sheet', () => {
  test('the file name is percent-encoded', async () => {
    Share.open.mockResolvedValueOnce({ success: true });

    await nativeShareSheet.shareFile('/cache/Gehäuse 1.pdf', 'application/pdf');

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/Geh%C3%A4use%201.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('a cancel resolves', async () => {
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

    expect(
      await nativeShareSheet.shareFile('/cache/a.pdf', 'application/pdf'),
    ).toEqual({ isCancelled: true });
  });

  test('an error rejects', async () => {
    Share.open.mockRejectedValueOnce(new Error('No receiver.'));

    await expect(
      nativeShareSheet.shareFile('/cache/a.pdf', 'application/pdf'),
    ).rejects.toThrow('No receiver.');
  });
});
