import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** `path` is relative to test/fixtures. */
export function readFixture(path: string): string {
  return readFileSync(join(__dirname, '../fixtures', path), 'utf8');
}
