import type { Storage } from '@services/device';
import { readJson, writeJson } from './jsonStorage';

/** The layout of a user's cache, outbox and drafts. Raise it together with a migration here. */
const STORAGE_FORMAT = 1;

/** A newer release wrote this storage. This one leaves it alone. */
export class NewerFormat extends Error {}

export async function checkFormat(storage: Storage) {
  const format = await readJson<number>(storage, 'format');
  if (format === undefined) await writeJson(storage, { format: STORAGE_FORMAT });
  else if (format > STORAGE_FORMAT) throw new NewerFormat(`Storage format ${format}`);
}
