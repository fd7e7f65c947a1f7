import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';

import type { FileTransfer, OpenedFile, OutputFile, PickedFile } from '../services/FileTransfer';

type ChunkReader = OpenedFile['readChunk'];

/** react-native-fs parses paths as URIs on Android, so a picked name with `#` or `%` would fail. */
const LOCAL_COPY_NAME = 'import';
const BYTES_PER_BASE64_GROUP = 3;
const CHARACTERS_PER_BASE64_GROUP = 4;

function createAndroidChunkReader(path: string): ChunkReader {
  return async (offset, byteCount) => fromBase64(await read(path, byteCount, offset, 'base64'));
}

/**
 * `read` always throws on iOS under the New Architecture, whose interop layer cannot convert its
 * `NSInteger *` parameters. This reader loads the file once, encoded natively, and decodes ranges.
 */
function createIosChunkReader(path: string): ChunkReader {
  let fileBase64: string | undefined;

  return async (offset, byteCount) => {
    fileBase64 ??= await readFile(path, 'base64');
    const startGroup = Math.floor(offset / BYTES_PER_BASE64_GROUP);
    const endGroup = Math.ceil((offset + byteCount) / BYTES_PER_BASE64_GROUP);
    const bytes = fromBase64(
      fileBase64.slice(
        startGroup * CHARACTERS_PER_BASE64_GROUP,
        endGroup * CHARACTERS_PER_BASE64_GROUP,
      ),
    );
    const startIndex = offset % BYTES_PER_BASE64_GROUP;
    return bytes.subarray(startIndex, startIndex + byteCount);
  };
}

async function openFile(uri: string): Promise<OpenedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy ${uri} to the cache directory: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  const { size } = await stat(path);
  const readChunk =
    Platform.OS === 'ios' ? createIosChunkReader(path) : createAndroidChunkReader(path);

  return {
    byteCount: size,
    // Android's `read` rejects at the end of the file instead of returning no bytes.
    readChunk: (offset, byteCount) =>
      offset < size ? readChunk(offset, byteCount) : Promise.resolve(new Uint8Array()),
    close: () => unlink(path),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // Document providers often report JSON as application/octet-stream.
    const [{ uri, name, size }] = await pick({ type: types.allFiles });
    return { name: name ?? '', reportedByteCount: size, open: () => openFile(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The file stays in the cache after sharing, because the receiving app may read it later. */
async function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, '', 'base64');

  return {
    appendChunk: bytes => appendFile(path, toBase64(bytes), 'base64'),
    async share() {
      const { success } = await Share.open({
        url: `file://${encodeURI(path)}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}

export function createFileTransfer(): FileTransfer {
  return { pickFile, createFile };
}
