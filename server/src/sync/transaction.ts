import { copyCustomer, refusal, type Actor, type Tagged } from '@standmark/domain';
import { activeActor, findPerson } from '../db/accounts';
import { inTransaction, pipelined, sqlStateOf, type Database } from '../db/connection';
import { contractorsOf, lockSpace } from '../db/spaces';
import type { Runtime } from '../runtime';
import { SpaceRecords } from './spaceRecords';
import { SpaceWriter } from './spaceWriter';

interface Opening {
  homeSpaceId?: string;
  /** Reads what the work will. Its first look-ups follow the lock in one round trip. */
  rehearse?(stored: SpaceRecords): void;
}

export interface Transaction {
  db: Database;
  /** Locks a space. To rule out deadlocks, open a customer's before its contractors'. */
  open(spaceId: string, opening?: Opening): Promise<SpaceWriter>;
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
async function updateCopies({ db, open }: Transaction, { editedCompany }: SpaceWriter) {
  if (editedCompany?.kind !== 'customer') return;
  for (const contractorId of await contractorsOf(db, editedCompany.id))
    await (await open(contractorId)).edit((records) => copyCustomer(records, editedCompany));
}

async function attempt<Body>(runtime: Runtime, work: Work<Body>): Promise<Tagged<Body>> {
  const writers = new Map<string, SpaceWriter>();
  let hasChanged = false;
  const body = await inTransaction(runtime.db, async (db, lastWrites) => {
    async function lock(spaceId: string, { homeSpaceId, rehearse }: Opening = {}) {
      const stored = new SpaceRecords(db, spaceId, homeSpaceId);
      const [space] = await pipelined([
        lockSpace(db, spaceId),
        stored.lookAhead(() => rehearse?.(stored)),
      ]);
      const writer = new SpaceWriter(space, stored, runtime.clock().toISOString());
      writers.set(spaceId, writer);
      return writer;
    }
    const transaction: Transaction = {
      db,
      open: async (spaceId, opening) => writers.get(spaceId) ?? lock(spaceId, opening),
    };
    const result = await work(transaction);
    for (const writer of writers.values()) await updateCopies(transaction, writer);
    for (const writer of writers.values()) {
      const finished = await writer.finish(db);
      lastWrites.push(...finished.statements);
      hasChanged ||= finished.hasChanged;
    }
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
