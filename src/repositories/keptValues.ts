import type { Storage } from '@services/device';
import { keysStartingWith, readManyJson, removeKeys, writeJson } from './jsonStorage';

const PREFIX = 'kept:';
/** What outlives a sign-out: the user's own unsent input, and how far they have read the news. */
const OWN_KEYS = /^kept:(draft|news)/;

/** Small things that stay on this device: half-filled forms and what a screen remembers. */
export class KeptValues {
  private values = new Map<string, unknown>();
  private edits = 0;

  constructor(private readonly storage: Storage) {}

  async load() {
    const { edits } = this;
    const stored = await readManyJson(this.storage, await keysStartingWith(this.storage, PREFIX));
    // What was typed during the read is newer than what it found.
    if (edits === this.edits) this.values = stored;
  }

  get<Value>(key: string) {
    return this.values.get(PREFIX + key) as Value | undefined;
  }

  set(key: string, value: unknown) {
    this.edits++;
    if (value === undefined) return this.remove([PREFIX + key]);
    this.values.set(PREFIX + key, value);
    return writeJson(this.storage, { [PREFIX + key]: value });
  }

  /** Whether any value refers to this id, as a half-filled form does to its photos. */
  mentions(id: string) {
    return [...this.values.values()].some((value) => JSON.stringify(value).includes(id));
  }

  forgetAllButOwn() {
    return this.remove([...this.values.keys()].filter((key) => !OWN_KEYS.test(key)));
  }

  private remove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
    return removeKeys(this.storage, keys);
  }
}
