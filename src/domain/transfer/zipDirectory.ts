/** Reads the central directory of a zip. Nothing is unpacked. */
import { unzipSync } from 'fflate';

import { ImportRefusal } from './ImportRefusal';

export interface ZipEntry {
  /** The unpacked size. */
  byteCount: number;
  /** The CRC-32 of the unpacked bytes. */
  checksum: number;
}

const MAX_ENTRY_COUNT = 10_000;

/** Byte offsets from sections 4.3.12 and 4.3.16 of the zip specification (APPNOTE.TXT). */
const END_RECORD = { signature: 0x06054b50, directoryOffset: 16, fixedLength: 22 };
const ENTRY_HEADER = {
  checksum: 16,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  fixedLength: 46,
};

function findFirstHeaderOffset(view: DataView): number {
  let offset = view.byteLength - END_RECORD.fixedLength;
  // A comment can follow the end record.
  while (view.getUint32(offset, true) !== END_RECORD.signature) {
    offset -= 1;
  }
  return view.getUint32(offset + END_RECORD.directoryOffset, true);
}

function getHeaderLength(view: DataView, headerOffset: number): number {
  const { fixedLength, nameLength, extraLength, commentLength } = ENTRY_HEADER;
  return [nameLength, extraLength, commentLength].reduce(
    (length, field) => length + view.getUint16(headerOffset + field, true),
    fixedLength,
  );
}

/** Keyed by path. Throws if the directory is malformed. */
export function readZipDirectory(zipBytes: Uint8Array): Map<string, ZipEntry> {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  const entriesByPath = new Map<string, ZipEntry>();
  let headerOffset = findFirstHeaderOffset(view);
  let entryCount = 0;
  unzipSync(zipBytes, {
    // fflate visits the headers in order, but does not expose their checksums.
    filter({ name, originalSize }) {
      entryCount += 1;
      if (entryCount > MAX_ENTRY_COUNT) {
        throw new ImportRefusal('The zip file holds far more files than a Loop export does.');
      }
      const checksum = view.getUint32(headerOffset + ENTRY_HEADER.checksum, true);
      entriesByPath.set(name, { byteCount: originalSize, checksum });
      headerOffset += getHeaderLength(view, headerOffset);
      return false;
    },
  });
  return entriesByPath;
}
