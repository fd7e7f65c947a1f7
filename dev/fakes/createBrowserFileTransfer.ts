import type { FileTransfer, OutputFile, PickedFile } from '../../src/services/FileTransfer';

function toPickedFile(file: File): PickedFile {
  const openedFile = {
    byteCount: file.size,
    readChunk: async (offset: number, byteCount: number) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    close: () => Promise.resolve(),
  };
  return { name: file.name, reportedByteCount: file.size, open: () => Promise.resolve(openedFile) };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  const chunks: BlobPart[] = [];
  return Promise.resolve({
    appendChunk(bytes) {
      chunks.push(new Uint8Array(bytes));
      return Promise.resolve();
    },
    share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve('shared');
    },
  });
}

/** The browser's file chooser stands in for the picker, and a download for the share sheet. */
export function createBrowserFileTransfer(): FileTransfer {
  return { pickFile, createFile };
}
