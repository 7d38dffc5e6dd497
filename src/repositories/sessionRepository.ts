import type { Session } from '@services/api';
import type { Storage } from '@services/device';
import { readJson, removeKeys, writeJson } from './jsonStorage';

export const readSession = (storage: Storage) => readJson<Session>(storage, 'session');

export const writeSession = (storage: Storage, session: Session | undefined) =>
  session ? writeJson(storage, { session }) : removeKeys(storage, ['session']);
