// A round trip to the database costs far more than a row, so the calls of one moment share one.
import DataLoader from 'dataloader';
import { memo } from '../memo';
import type { Pool } from './connection';

/** So many calls at one moment show that more will be along at once, for this long. */
const crowd = { calls: 8, lastsMs: 1000 };

/**
 * Calls made in one turn of the event loop are answered by one `readAll`; in a crowd, those made
 * within `gatherMs`. It starts after the last of them and nothing is cached, so no caller is told
 * of a time before it asked.
 */
export function readTogether<Question, Answer>(
  readAll: (pool: Pool, questions: readonly Question[]) => Promise<Answer[]>,
  gatherMs = 0,
) {
  function loaderFor(pool: Pool) {
    let crowdedUntil = 0;
    return new DataLoader<Question, Answer>(
      (questions) => {
        if (questions.length >= crowd.calls) crowdedUntil = performance.now() + crowd.lastsMs;
        return readAll(pool, questions);
      },
      {
        cache: false,
        batchScheduleFn: (read) =>
          gatherMs && performance.now() < crowdedUntil
            ? setTimeout(read, gatherMs)
            : setImmediate(read),
      },
    );
  }
  const loaders = new WeakMap<Pool, DataLoader<Question, Answer>>();
  return (pool: Pool, question: Question) =>
    memo(loaders, pool, () => loaderFor(pool)).load(question);
}
