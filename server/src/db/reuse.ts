// Building a query costs more than running it, and a round trip more than a row.
import DataLoader from 'dataloader';
import { memo } from '../memo';
import type { Database, Pool } from './connection';

/** Builds once for each connection or pool, and for each variant. */
export function builtOnce<Db extends Database, Variant extends string[], Built>(
  build: (db: Db, ...variant: Variant) => Built,
) {
  const built = new WeakMap<Db, Map<string, Built>>();
  return (db: Db, ...variant: Variant) => {
    const variants = memo(built, db, () => new Map<string, Built>());
    return memo(variants, variant.join(), () => build(db, ...variant));
  };
}

/**
 * The name for a prepared query that PostgreSQL should plan anew each time. A plan kept from
 * the many small companies could scan all the rows of a large one.
 */
export const UNNAMED = '';

/**
 * Calls made in one turn of the event loop are answered by one `readAll`. It starts after the last
 * of them and nothing is cached, so no caller is told of a time before it asked.
 */
export function readTogether<Question, Answer>(
  readAll: (pool: Pool, questions: readonly Question[]) => Promise<Answer[]>,
) {
  const loader = builtOnce(
    (pool: Pool) =>
      new DataLoader<Question, Answer>((questions) => readAll(pool, questions), {
        cache: false,
        batchScheduleFn: setImmediate,
      }),
  );
  return async (pool: Pool, question: Question) => loader(pool).load(question);
}
