import type { Storage } from '@services/device';

/** The device could not read or write, as with a full disk. */
export class StorageFailure extends Error {}

const failure = (cause: unknown) => Promise.reject(new StorageFailure(String(cause)));

export async function readJson<Value>(storage: Storage, key: string) {
  const text = await storage.getItem(key).catch(failure);
  return text === null ? undefined : (JSON.parse(text) as Value);
}

export async function readManyJson<Value>(storage: Storage, keys: string[]) {
  const texts = keys.length > 0 ? await storage.getMany(keys).catch(failure) : {};
  return new Map(
    keys.flatMap((key) => (texts[key] ? [[key, JSON.parse(texts[key]) as Value] as const] : [])),
  );
}

export const keysStartingWith = async (storage: Storage, prefix: string) =>
  (await storage.getAllKeys().catch(failure)).filter((key) => key.startsWith(prefix));

export const writeTexts = (storage: Storage, texts: Record<string, string>) =>
  storage.setMany(texts).catch(failure);

export const writeJson = (storage: Storage, values: Record<string, unknown>) =>
  writeTexts(
    storage,
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );

export async function removeKeys(storage: Storage, keys: string[]) {
  if (keys.length > 0) await storage.removeMany(keys).catch(failure);
}
