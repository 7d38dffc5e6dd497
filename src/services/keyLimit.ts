// Up to Android 11, SQLite takes 999 values in a statement, and so AsyncStorage 999 keys in a call.
import { Mutex } from 'async-mutex';
import type { Storage } from './device';

const MOST_KEYS = 900;
/** Keeps a stored bundle under 1 MB. */
const BUNDLE_CHARS = 300_000;
const JOURNAL = 'journal:';

function bundled<Item>(items: Item[], charsOf: (item: Item) => number = () => 0) {
  const bundles: Item[][] = [];
  let chars = 0;
  for (const item of items) {
    const last = bundles.at(-1);
    chars += charsOf(item);
    if (last && last.length < MOST_KEYS && chars <= BUNDLE_CHARS) {
      last.push(item);
    } else {
      bundles.push([item]);
      chars = charsOf(item);
    }
  }
  return bundles;
}

/**
 * Takes any number of keys. A large write stays all or nothing: it is first stored as a journal of
 * a few keys, which the next call unpacks, after a restart too.
 */
export function withoutKeyLimit(storage: Storage): Storage {
  const oneAtATime = new Mutex();
  let mayHaveJournal = true;

  async function unpackJournal() {
    for (const key of (await storage.getAllKeys()).filter((each) => each.startsWith(JOURNAL))) {
      await storage.setMany(JSON.parse((await storage.getMany([key]))[key] ?? '{}'));
      await storage.removeMany([key]);
    }
    mayHaveJournal = false;
  }

  const inTurn = <Result>(task: () => Promise<Result>) =>
    oneAtATime.runExclusive(async () => {
      if (mayHaveJournal) await unpackJournal();
      return task();
    });

  return {
    getAllKeys: () => inTurn(() => storage.getAllKeys()),
    getMany: (keys) =>
      inTurn(async () => {
        const values = {};
        for (const some of bundled(keys)) Object.assign(values, await storage.getMany(some));
        return values;
      }),
    removeMany: (keys) =>
      inTurn(async () => {
        for (const some of bundled(keys)) await storage.removeMany(some);
      }),
    setMany: (values) =>
      inTurn(() => {
        const entries = Object.entries(values);
        if (entries.length <= MOST_KEYS) return storage.setMany(values);
        const journal = bundled(entries, ([, text]) => text.length).map((bundle, index) => [
          JOURNAL + index,
          JSON.stringify(Object.fromEntries(bundle)),
        ]);
        mayHaveJournal = true;
        return storage.setMany(Object.fromEntries(journal));
      }),
  };
}
