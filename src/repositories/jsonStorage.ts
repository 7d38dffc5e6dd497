import type { Storage } from '@services/device';

/** Under 1 MB in any script. Android cannot read a value over 2 MB, so longer ones go in parts. */
const LONGEST_VALUE_CHARS = 300_000;
/** Followed by their count, this stands in for a value that is in parts. No JSON starts with it. */
const IN_PARTS = '#';
const PART_PREFIX = /^part:\d+:/;
const partKey = (key: string, index: number) => `part:${index}:${key}`;

/** The device could not read or write, as with a full disk. */
export class StorageFailure extends Error {}

const failure = (cause: unknown) => Promise.reject(new StorageFailure(String(cause)));

function split([key, text]: [string, string]): [string, string][] {
  if (text.length <= LONGEST_VALUE_CHARS) return [[key, text]];
  const parts: [string, string][] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + LONGEST_VALUE_CHARS;
    // Half of an emoji would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    parts.push([partKey(key, parts.length), text.slice(start, end)]);
  }
  return [...parts, [key, IN_PARTS + parts.length]];
}

async function joined(storage: Storage, key: string, text: string) {
  const keys = Array.from({ length: Number(text.slice(1)) }, (_, index) => partKey(key, index));
  const parts = await storage.getMany(keys).catch(failure);
  return keys.map((each) => parts[each]).join('');
}

export async function readManyJson<Value>(storage: Storage, keys: string[]) {
  const texts = keys.length > 0 ? await storage.getMany(keys).catch(failure) : {};
  const values = new Map<string, Value>();
  for (const key of keys) {
    const text = texts[key];
    const whole = text?.startsWith(IN_PARTS) ? await joined(storage, key, text) : text;
    if (whole) values.set(key, JSON.parse(whole) as Value);
  }
  return values;
}

export const readJson = async <Value>(storage: Storage, key: string) =>
  (await readManyJson<Value>(storage, [key])).get(key);

export const keysStartingWith = async (storage: Storage, prefix: string) =>
  (await storage.getAllKeys().catch(failure)).filter((key) => key.startsWith(prefix));

export const writeTexts = (storage: Storage, texts: Record<string, string>) =>
  storage.setMany(Object.fromEntries(Object.entries(texts).flatMap(split))).catch(failure);

export const writeJson = (storage: Storage, values: Record<string, unknown>) =>
  writeTexts(
    storage,
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );

export async function removeKeys(storage: Storage, keys: string[]) {
  if (keys.length === 0) return;
  // Looking for parts first would let a later write to the same key overtake the removal.
  await storage.removeMany(keys).catch(failure);
  const stored = new Set(await keysStartingWith(storage, ''));
  const looseParts = [...stored].filter((key) => !stored.has(key.replace(PART_PREFIX, '')));
  if (looseParts.length > 0) await storage.removeMany(looseParts).catch(failure);
}
