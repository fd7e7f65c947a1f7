import type { AppData } from '../src/domain/appData';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { createRepository } from '../src/storage/createRepository';

/** Stores `data` in the app's own format, as if an earlier launch had saved it. */
export async function seedStorage(storage: KeyValueStorage, data: AppData): Promise<void> {
  const repository = createRepository(storage);
  await repository.load();
  await repository.save(data);
}
