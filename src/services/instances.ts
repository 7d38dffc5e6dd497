import { Mutex } from 'async-mutex';
import type { Instances } from './device';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function createInstances(): Instances {
  const locks = new Map<string, Mutex>();
  return {
    exclusive(name, task) {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(task);
    },
    announce() {},
    onAnnounce: () => () => {},
  };
}
