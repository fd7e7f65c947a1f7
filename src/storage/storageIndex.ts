import { z } from 'zod';

const STORAGE_FORMAT_VERSION = 1;
export const INDEX_KEY = 'index';

/** The live keys of each collection, in order. Any other stored key is stale. */
export type KeysByCollection = Record<string, string[]>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion must be at most ${STORAGE_FORMAT_VERSION}, received ${formatVersion}`);
    this.name = 'NewerFormatError';
  }
}

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const indexSchema = z.object({ collections: z.record(z.string(), z.array(z.string())) });

export function serializeIndex(collections: KeysByCollection): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, collections });
}

export function parseIndex(json: string): KeysByCollection {
  const index: unknown = JSON.parse(json);
  const { formatVersion } = versionSchema.parse(index);
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  return indexSchema.parse(index).collections;
}
