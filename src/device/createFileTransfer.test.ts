import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import Share from 'react-native-share';

import { createFileTransfer } from './createFileTransfer';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/app cache',
  appendFile: jest.fn(),
  read: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PICKED_URI = 'content://documents/7';
const LOCAL_COPY_PATH = 'file:///app cache/1/import';
const FILE_BYTES = Buffer.from(Array.from({ length: 256 }, (_, index) => index));

/** Fails where the native `read` fails: always on iOS, and at the end of the file on Android. */
function readNativeRange(_path: string, length = 0, position = 0): Promise<string> {
  if (Platform.OS === 'ios') {
    return Promise.reject(new Error('Objective C type NSInteger is unsupported'));
  }
  if (position >= FILE_BYTES.length) {
    return Promise.reject(new Error('length=-1'));
  }
  return Promise.resolve(FILE_BYTES.subarray(position, position + length).toString('base64'));
}

async function openPickedFile() {
  const pickedFile = await createFileTransfer().pickFile();
  if (!pickedFile) {
    throw new Error('pickFile resolved with null');
  }
  return pickedFile.open();
}

function createOutputFile() {
  return createFileTransfer().createFile('rondo.json', 'application/json');
}

beforeEach(() => {
  jest.resetAllMocks();
  (pick as jest.Mock).mockResolvedValue([{ uri: PICKED_URI, name: 'rondo #1.json', size: null }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: PICKED_URI, localUri: encodeURI(LOCAL_COPY_PATH) },
    ]);
  (fs.stat as jest.Mock).mockResolvedValue({ size: FILE_BYTES.length });
  jest.mocked(fs.read).mockImplementation(readNativeRange);
  jest.mocked(fs.readFile).mockResolvedValue(FILE_BYTES.toString('base64'));
});

describe('pickFile', () => {
  test('describes the picked file without copying it', async () => {
    const pickedFile = await createFileTransfer().pickFile();

    expect(pickedFile).toMatchObject({ name: 'rondo #1.json', reportedByteCount: null });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('resolves with null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(createFileTransfer().pickFile()).resolves.toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(createFileTransfer().pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('a picked file', () => {
  test('reports its size before any content is read', async () => {
    const file = await openPickedFile();

    expect(file.byteCount).toBe(256);
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  test('rejects when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: PICKED_URI, copyError: 'disk is full' }]);

    await expect(openPickedFile()).rejects.toThrow('disk is full');
  });

  test.each([1, 2, 3, 7, 255, 1000])('is read exactly in chunks of %i bytes', async chunkSize => {
    const file = await openPickedFile();
    const chunks: Uint8Array[] = [];
    for (let offset = 0; offset < file.byteCount; offset += chunkSize) {
      chunks.push(await file.readChunk(offset, chunkSize));
    }

    expect(Buffer.concat(chunks)).toEqual(FILE_BYTES);
  });

  test('returns no bytes at the end of the file', async () => {
    const file = await openPickedFile();

    await expect(file.readChunk(256, 10)).resolves.toHaveLength(0);
  });

  test('rejects when a read fails', async () => {
    jest.mocked(fs.read).mockRejectedValue(new Error('ENOENT'));
    jest.mocked(fs.readFile).mockRejectedValue(new Error('ENOENT'));
    const file = await openPickedFile();

    await expect(file.readChunk(0, 10)).rejects.toThrow('ENOENT');
  });

  test('deletes its copy, by the decoded path, on close', async () => {
    const file = await openPickedFile();
    await file.close();

    expect(fs.unlink).toHaveBeenCalledWith(LOCAL_COPY_PATH);
  });
});

describe('an output file', () => {
  test('starts empty in the cache directory', async () => {
    await createOutputFile();

    expect(fs.writeFile).toHaveBeenCalledWith('/app cache/rondo.json', '', 'base64');
  });

  test('appends bytes as base64', async () => {
    const file = await createOutputFile();
    await file.appendChunk(Uint8Array.of(0, 255));

    expect(fs.appendFile).toHaveBeenCalledWith('/app cache/rondo.json', 'AP8=', 'base64');
  });

  test('rejects when the disk is full', async () => {
    jest.mocked(fs.appendFile).mockRejectedValue(new Error('ENOSPC'));
    const file = await createOutputFile();

    await expect(file.appendChunk(Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  });

  test('is shared by its file URL', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
    const file = await createOutputFile();

    await expect(file.share()).resolves.toBe('shared');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///app%20cache/rondo.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });
    const file = await createOutputFile();

    await expect(file.share()).resolves.toBe('cancelled');
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));
    const file = await createOutputFile();

    await expect(file.share()).rejects.toThrow('not_available');
  });
});
