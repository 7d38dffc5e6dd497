import {
  applyChange,
  Overlay,
  Refusal,
  replyFor,
  type Actor,
  type Change,
  type ChangeResult,
  type CommitTags,
  type ErrorBody,
  type Tagged,
} from '@standmark/domain';
import { pipelined } from '../db/connection';
import { findReceipts, storeReceipts, type Receipts } from '../db/receipts';
import type { Runtime } from '../runtime';
import { runsBySpace } from './locate';
import type { SpaceWriter } from './spaceWriter';
import { actorNow, transact, type Transaction } from './transaction';

/** A dry run of a backlog loads its records in a few queries, instead of a few for each change. */
const preload = (writer: SpaceWriter, actor: Actor, changes: Change[]) =>
  writer.read((records) => {
    const trial = new Overlay(records);
    for (const change of changes) {
      const outcome = applyChange(trial, writer.situation(actor), change);
      if (outcome.refusal) continue;
      trial.apply(outcome.writes);
      replyFor(trial, actor, outcome.subject);
    }
  });

async function applyRun(
  transaction: Transaction,
  caller: Actor,
  spaceId: string,
  changes: Change[],
) {
  const { db, open } = transaction;
  const changeIds = changes.map(({ id }) => id);
  // The lock comes first, so that the actor and the receipts are read under it.
  const [writer, actor, receipts] = await pipelined([
    open(spaceId, caller.companyId),
    actorNow(transaction, caller),
    findReceipts(db, spaceId, caller.id, changeIds),
  ]);
  const issued: Receipts = new Map();
  const results: ChangeResult[] = [];
  if (changes.length > 1) await preload(writer, actor, changes);
  for (const change of changes) {
    if (!receipts.has(change.id)) {
      const outcome = await writer.read((records) =>
        applyChange(records, writer.situation(actor), change),
      );
      if (outcome.refusal) {
        results.push({ id: change.id, status: outcome.refusal.status, body: outcome.refusal.body });
        continue;
      }
      writer.apply(outcome.writes);
      receipts.set(change.id, outcome.subject);
      issued.set(change.id, outcome.subject);
    }
    const body = await writer.read((records) => replyFor(records, actor, receipts.get(change.id)));
    results.push({ id: change.id, status: 200, body });
  }
  await storeReceipts(db, spaceId, actor.id, issued);
  return results;
}

/** Applies changes in order. A refused one does not stop those behind it. */
export async function pushChanges(
  runtime: Runtime,
  actor: Actor,
  changes: Change[],
): Promise<Tagged<ChangeResult[]>> {
  const results: ChangeResult[] = [];
  const tags: CommitTags = {};
  for (const run of await runsBySpace(runtime.db, actor, changes)) {
    const applied = await transact(runtime, (transaction) =>
      applyRun(transaction, actor, run.spaceId, run.changes),
    );
    results.push(...applied.body);
    Object.assign(tags, applied.tags);
  }
  return { body: results, tags };
}

export async function pushChange(
  runtime: Runtime,
  actor: Actor,
  change: Change,
): Promise<Tagged<unknown>> {
  const {
    body: [result],
    tags,
  } = await pushChanges(runtime, actor, [change]);
  if (result && result.status !== 200) throw new Refusal(result.status, result.body as ErrorBody);
  return { body: result?.body, tags };
}
