import {
  applyChange,
  Overlay,
  Refusal,
  refusal,
  replyFor,
  type Actor,
  type Change,
  type ChangeResult,
  type ErrorBody,
  type Records,
  type Situation,
  type Tagged,
} from '@standmark/domain';
import { isRefusedData, pipelined } from '../db/connection';
import { findReceipts } from '../db/receipts';
import type { Runtime } from '../runtime';
import { runsBySpace, type Run } from './locate';
import { RuleFault } from './spaceRecords';
import { situationIn } from './spaceWriter';
import { actorNow, transact, type Transaction } from './transaction';

/** Asks for the records that these changes need, and writes nothing. */
function dryRun(records: Records, situation: Situation, changes: Change[]) {
  const trial = new Overlay(records);
  for (const change of changes) {
    const outcome = applyChange(trial, situation, change);
    if (outcome.refusal) continue;
    trial.apply(outcome.writes);
    replyFor(trial, situation.actor, outcome.subject);
  }
}

const refused = ({ id }: Change, { status, body }: Refusal): ChangeResult => ({ id, status, body });

async function applyRun(
  transaction: Transaction,
  caller: Actor,
  { spaceId, changes }: Run,
  now: Date,
) {
  const { db, open } = transaction;
  const changeIds = changes.map(({ id }) => id);
  // The lock comes first, so that the records, the actor and the receipts are read under it.
  const [writer, actor, subjects] = await pipelined([
    open(spaceId, {
      homeSpaceId: caller.companyId,
      rehearse(stored) {
        dryRun(stored, situationIn(stored, caller, now.toISOString()), changes);
      },
    }),
    actorNow(transaction, caller),
    findReceipts(db, spaceId, caller.id, changeIds),
  ]);
  // This loads a backlog's records in a few queries, instead of a few for each change.
  if (changes.length > 1)
    await writer.read((records) => dryRun(records, writer.situation(actor), changes));
  const results: ChangeResult[] = [];
  for (const change of changes) {
    if (!subjects.has(change.id)) {
      const outcome = await writer.read((records) =>
        applyChange(records, writer.situation(actor), change),
      );
      if (outcome.refusal) {
        results.push(refused(change, outcome.refusal));
        continue;
      }
      writer.apply(outcome.writes);
      writer.receipts.push({ userId: actor.id, changeId: change.id, subject: outcome.subject });
      subjects.set(change.id, outcome.subject);
    }
    const body = await writer.read((records) => replyFor(records, actor, subjects.get(change.id)));
    results.push({ id: change.id, status: 200, body });
  }
  return results;
}

type Results = Tagged<ChangeResult[]>;

/**
 * A change that would fail every time must get a final answer, or it would hold its device's queue
 * back for good. Halving the run finds it, and lets the others through.
 */
async function pushRun(runtime: Runtime, actor: Actor, run: Run): Promise<Results> {
  try {
    return await transact(runtime, (transaction) =>
      applyRun(transaction, actor, run, runtime.clock()),
    );
  } catch (error) {
    if (!(error instanceof RuleFault || isRefusedData(error))) throw error;
    const { spaceId, changes } = run;
    if (changes.length > 1) {
      const middle = Math.ceil(changes.length / 2);
      const halves = [changes.slice(0, middle), changes.slice(middle)];
      return pushRuns(
        runtime,
        actor,
        halves.map((half) => ({ spaceId, changes: half })),
      );
    }
    runtime.log.error({ err: error, userId: actor.id }, 'A change cannot be stored');
    const reason = refusal('unsupported_change', {
      message: 'The server cannot store this as it is. Check its values, or send it again later',
    });
    return { body: changes.map((change) => refused(change, reason)), tags: {} };
  }
}

async function pushRuns(runtime: Runtime, actor: Actor, runs: Run[]) {
  const all: Results = { body: [], tags: {} };
  for (const run of runs) {
    const { body, tags } = await pushRun(runtime, actor, run);
    all.body.push(...body);
    Object.assign(all.tags, tags);
  }
  return all;
}

/** Applies changes in order. A refused one does not stop those behind it. */
export const pushChanges = async (runtime: Runtime, actor: Actor, changes: Change[]) =>
  pushRuns(runtime, actor, await runsBySpace(runtime.db, actor, changes));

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
