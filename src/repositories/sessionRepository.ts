import type { Session } from '@services/api';
import type { Storage } from '@services/device';
import { readJson, writeJson } from './jsonStorage';

/** Someone who has signed out, and whose cache is still to be cleared. */
export interface Leaver {
  userId: string;
  companyId: string;
}

export const readSession = async (storage: Storage) =>
  (await readJson<Session | null>(storage, 'session')) ?? undefined;

export const readLeavers = async (storage: Storage) =>
  (await readJson<Leaver[]>(storage, 'leavers')) ?? [];

/** One write, so that no kill can sign someone out and leave their cache for good. */
export async function writeSession(storage: Storage, session?: Session, leaver?: Leaver) {
  const leavers = (await readLeavers(storage)).concat(leaver ?? []);
  await writeJson(storage, { session: session ?? null, leavers });
}

export const forgetLeavers = (storage: Storage) => writeJson(storage, { leavers: [] });
