import { copyCustomer, refusal, type Actor, type Tagged } from '@standmark/domain';
import { activeActor, findPerson } from '../db/accounts';
import { inTransaction, sqlStateOf, type Database } from '../db/connection';
import { contractorsOf, lockSpace } from '../db/spaces';
import type { Runtime } from '../runtime';
import { SpaceWriter } from './spaceWriter';

export interface Transaction {
  db: Database;
  /** Locks a space. To rule out deadlocks, open a customer's before its contractors'. */
  open(spaceId: string, homeSpaceId?: string): Promise<SpaceWriter>;
}

type Work<Body> = (transaction: Transaction) => Promise<Body>;

const DEADLOCK = '40P01';

/** Call it with the space locked: the caller may have lost their role while they waited for it. */
export async function actorNow({ db }: Transaction, caller: Actor) {
  const actor = activeActor(await findPerson(db, caller.id));
  if (actor.companyId !== caller.companyId) throw refusal('signed_out');
  return actor;
}

/** When a customer edits its company, each of its contractors' copies follows. */
async function updateCopies({ db, open }: Transaction, writer: SpaceWriter) {
  for (const { entity, record } of await writer.read((records) => records.writes())) {
    if (entity !== 'company' || record?.id !== writer.space.id || record.kind !== 'customer')
      continue;
    for (const contractorId of await contractorsOf(db, record.id)) {
      await (await open(contractorId)).edit((records) => copyCustomer(records, record));
    }
  }
}

async function attempt<Body>(runtime: Runtime, work: Work<Body>): Promise<Tagged<Body>> {
  const writers = new Map<string, SpaceWriter>();
  let hasChanged = false;
  const body = await inTransaction(runtime.db, async (db) => {
    const transaction: Transaction = {
      db,
      async open(spaceId, homeSpaceId) {
        const writer =
          writers.get(spaceId) ??
          new SpaceWriter(
            db,
            await lockSpace(db, spaceId),
            runtime.clock().toISOString(),
            homeSpaceId,
          );
        writers.set(spaceId, writer);
        return writer;
      },
    };
    const result = await work(transaction);
    for (const writer of writers.values()) await updateCopies(transaction, writer);
    for (const writer of writers.values()) if (await writer.store()) hasChanged = true;
    return result;
  });
  // Unchanged ones too: a newly linked customer does not listen to its contractor's space yet.
  if (hasChanged) for (const spaceId of writers.keys()) runtime.live.announce(spaceId);
  const tags = [...writers].map(
    ([id, { space }]) => [id, { version: space.version, tag: space.tag }] as const,
  );
  return { body, tags: Object.fromEntries(tags) };
}

/** The one way to write records. No file or network I/O belongs inside `work`. */
export const transact = <Body>(runtime: Runtime, work: Work<Body>) =>
  attempt(runtime, work).catch((error: unknown) => {
    // Two people who swap companies at one moment lock the two in opposite orders.
    if (sqlStateOf(error) !== DEADLOCK) throw error;
    return attempt(runtime, work);
  });
