import type { FileTransfer, PickedFile } from '../../src/services/FileTransfer';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFileTransfer extends FileTransfer {
  /** The file that the picker returns; null cancels it. */
  fileToPick: PickedFile | null;
  sharedFiles: FakeFile[];
  shouldFailWrites: boolean;
  shouldCancelShare: boolean;
}

export function createPickedFile({ name, bytes }: FakeFile): PickedFile {
  const openedFile = {
    byteCount: bytes.length,
    readChunk: (offset: number, byteCount: number) =>
      Promise.resolve(bytes.slice(offset, offset + byteCount)),
    close: () => Promise.resolve(),
  };
  return { name, reportedByteCount: bytes.length, open: () => Promise.resolve(openedFile) };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    fileToPick: null,
    sharedFiles: [],
    shouldFailWrites: false,
    shouldCancelShare: false,
    pickFile: () => Promise.resolve(fileTransfer.fileToPick),
    createFile(name) {
      const chunks: Uint8Array[] = [];
      return Promise.resolve({
        appendChunk(bytes) {
          if (fileTransfer.shouldFailWrites) {
            return Promise.reject(new Error(`ENOSPC: no space left on device, write "${name}"`));
          }
          chunks.push(bytes);
          return Promise.resolve();
        },
        share() {
          if (fileTransfer.shouldCancelShare) {
            return Promise.resolve('cancelled');
          }
          fileTransfer.sharedFiles.push({ name, bytes: concatenateChunks(chunks) });
          return Promise.resolve('shared');
        },
      });
    },
  };
  return fileTransfer;
}
