/** Imports and exports on a test phone, without UI. */
import { strFromU8, strToU8 } from 'fflate';

import { createPickedFile } from '../../dev/fakes/createFakeFileTransfer';
import { listAllEvents } from '../../src/domain/events';
import type { FileFormat } from '../../src/store/transferFiles';
import type { ImportMode } from '../../src/store/transferImportSlice';
import type { TestPhone, TestPhoneOptions } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';

/** Bytes, text, or a value to write as JSON. */
export type FileContent = Uint8Array | string | object;

export function choosePickedFile(phone: TestPhone, content: FileContent): void {
  const bytes =
    content instanceof Uint8Array
      ? content
      : strToU8(typeof content === 'string' ? content : JSON.stringify(content));
  phone.services.fileTransfer.fileToPick = createPickedFile({ name: 'picked-file', bytes });
}

/** Picks and reads the file. Returns the state that the user then sees. */
export async function readFile(phone: TestPhone, content: FileContent) {
  choosePickedFile(phone, content);
  await phone.getState().startImport();
  return phone.getState().importState;
}

export async function readPreview(phone: TestPhone, content: FileContent) {
  const importState = await readFile(phone, content);
  if (importState.status !== 'preview') {
    throw new Error(`expected a preview, received ${JSON.stringify(importState)}`);
  }
  return importState.preview;
}

export async function commitImport(phone: TestPhone, mode: ImportMode, minutesPerTick?: number) {
  await Promise.all([phone.getState().commitImport(mode, minutesPerTick), phone.advanceClock(0)]);
}

export async function importFile(phone: TestPhone, content: FileContent, mode: ImportMode) {
  const preview = await readPreview(phone, content);
  await commitImport(phone, mode);
  return preview;
}

/** Imports with Replace on a new phone, and returns the data as the next launch loads it. */
export async function importOnNewPhone(content: FileContent, options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const preview = await importFile(phone, content, 'replace');
  await phone.restart();
  const { data, loadStatus } = phone.getState();
  if (loadStatus !== 'ready') {
    throw new Error(`the launch after the import ended with loadStatus ${loadStatus}`);
  }
  return { data, events: listAllEvents(data.eventsByMonth), preview };
}

export async function getRefusalReason(content: FileContent): Promise<string | null> {
  const importState = await readFile(await createTestPhone(), content);
  return importState.status === 'refused' ? importState.reason : null;
}

export function getSharedBytes(phone: TestPhone): Uint8Array {
  const file = phone.services.fileTransfer.sharedFiles.at(-1);
  if (!file) {
    throw new Error('no file was shared');
  }
  return file.bytes;
}

export async function exportText(phone: TestPhone, format: FileFormat): Promise<string> {
  await phone.getState().exportHistory(format);
  return strFromU8(getSharedBytes(phone));
}
