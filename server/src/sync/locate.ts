import {
  anchorOf,
  idSchema,
  isContractor,
  keyOf,
  type Actor,
  type Change,
  type Records,
  type Ref,
} from '@standmark/domain';
import { inSnapshot, type Database, type Pool } from '../db/connection';
import { locateForCustomer } from '../db/feed';
import { contractorsOf } from '../db/spaces';
import { SpaceRecords } from './spaceRecords';

/** The spaces of those of these records that live outside the actor's own, by the record's key. */
async function locateElsewhere(db: Database, actor: Actor, refs: Ref[]) {
  if (isContractor(actor)) return new Map<string, string>();
  const contractors = await contractorsOf(db, actor.companyId);
  const wellFormed = refs.filter(({ id }) => idSchema.safeParse(id).success);
  const places = await locateForCustomer(db, actor.companyId, contractors, wellFormed);
  for (const id of contractors) places.set(keyOf({ entity: 'company', id }), id);
  return places;
}

export const spaceOf = async (db: Database, actor: Actor, ref: Ref) =>
  (await locateElsewhere(db, actor, [ref])).get(keyOf(ref)) ?? actor.companyId;

/** Reads from the space that holds `ref`, at one moment. `read` must filter with `viewOf`. */
export const readAround = <Result>(
  db: Pool,
  actor: Actor,
  ref: Ref,
  read: (records: Records) => Result,
) =>
  inSnapshot(db, async (snapshot) => {
    const records = new SpaceRecords(snapshot, await spaceOf(snapshot, actor, ref));
    return records.settle(() => read(records));
  });

/** What later changes of the same batch may hang on: the change's record and its photos. */
function madeBy(change: Change): Ref[] {
  const { photoIds } = change.payload;
  const photos = (Array.isArray(photoIds) ? photoIds : []).map(
    (id) => ({ entity: 'photo', payload: { id } }) as const,
  );
  return [change, ...photos].flatMap((made) => anchorOf({ ...made, op: 'update' }) ?? []);
}

export interface Run {
  spaceId: string;
  changes: Change[];
}

/** Splits changes, in their order, into runs that belong to the same space. */
export async function runsBySpace(db: Database, actor: Actor, changes: Change[]) {
  const places = await locateElsewhere(
    db,
    actor,
    changes.flatMap((change) => anchorOf(change) ?? []),
  );
  const runs: Run[] = [];
  for (const change of changes) {
    const anchor = anchorOf(change);
    const spaceId = (anchor && places.get(keyOf(anchor))) ?? actor.companyId;
    for (const key of madeBy(change).map(keyOf)) if (!places.has(key)) places.set(key, spaceId);
    const run = runs.at(-1);
    if (run?.spaceId === spaceId) run.changes.push(change);
    else runs.push({ spaceId, changes: [change] });
  }
  return runs;
}
