export interface PickedFile {
  name: string;
  /** The size in bytes, or null when the document provider does not report it. */
  reportedByteCount: number | null;
  /** Copies the file into the app's cache. Check `reportedByteCount` first. */
  open(): Promise<OpenedFile>;
}

export interface OpenedFile {
  byteCount: number;
  /** Conversion blocks the JS thread, so callers read large files in chunks. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the cached copy. */
  close(): Promise<void>;
}

export interface OutputFile {
  /** Conversion blocks the JS thread, so callers write large files in chunks. */
  appendChunk(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet. Android does not report whether the target saved the file. */
  share(): Promise<'shared' | 'cancelled'>;
}

export interface FileTransfer {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates or truncates `fileName` in the cache directory. */
  createFile(fileName: string, mimeType: string): Promise<OutputFile>;
}
