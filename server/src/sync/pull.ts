import {
  formatTags,
  groupBy,
  isInAudience,
  redact,
  scopeOf,
  sum,
  type Actor,
  type CommitTags,
  type SyncPage,
  type Tagged,
} from '@standmark/domain';
import { activeActor, findPerson } from '../db/accounts';
import { inSnapshot, type Database, type Pool } from '../db/connection';
import { pastAudience, readFeed, type FeedRow } from '../db/feed';
import { selectRecords } from '../db/records';
import { knowsCommits, latestCommits, spacesOf } from '../db/spaces';
import type { Runtime } from '../runtime';
import { formatCursor, parseCursor, type Cursor } from './cursor';

/** Few records are smaller, so this bounds the rows to read for a page. */
const SMALL_RECORD_BYTES = 400;

export interface PullRequest {
  since?: string;
  /** The JSON that a page may hold, beyond its first record. */
  maxBytes: number;
}

type Contents = Pick<SyncPage, 'records' | 'removed'>;

async function addRows(
  db: Database,
  actor: Actor,
  spaceId: string,
  rows: FeedRow[],
  page: Contents,
) {
  for (const [entity, group] of groupBy(rows, (row) => row.entity)) {
    const values: string[] = [];
    for (const row of group) {
      if (isInAudience(actor, row)) values.push(row.id);
      else (page.removed[entity] ??= []).push(row.id);
    }
    if (values.length === 0) continue;
    const list: unknown[] = (page.records[entity] ??= []);
    for (const record of await selectRecords(db, spaceId, entity, { field: 'id', values }))
      list.push(redact(actor, entity, record));
  }
}

/** In any of their modules, since a draft can move to one that is switched off. */
const mayHaveSeen = (actor: Actor, row: FeedRow) =>
  isInAudience(actor, pastAudience(row), actor.ownModules);

/** Reads on from `cursor.positions`, and moves them. */
async function fillPage(db: Database, actor: Actor, { tags, positions }: Cursor, maxBytes: number) {
  const page: Contents = { records: {}, removed: {} };
  let room = maxBytes;
  for (const [spaceId, latest] of Object.entries(tags)) {
    const from = positions[spaceId] ?? 0;
    if (room <= 0 || from >= latest.version) continue;
    const limit = Math.ceil(room / SMALL_RECORD_BYTES);
    const rows = await readFeed(
      db,
      spaceId,
      from,
      limit,
      spaceId === actor.companyId ? undefined : actor.companyId,
    );
    const news: FeedRow[] = [];
    for (const row of rows) {
      if (room <= 0) break;
      positions[spaceId] = row.version;
      // A device that starts from nothing has nothing to remove.
      if (!(from === 0 ? isInAudience(actor, row) : mayHaveSeen(actor, row))) continue;
      news.push(row);
      room -= row.size;
    }
    if (room > 0 && rows.length < limit) positions[spaceId] = latest.version;
    await addRows(db, actor, spaceId, news, page);
  }
  return page;
}

function pageAt(cursor: Cursor, contents: Contents, reset: boolean): Tagged<SyncPage> {
  const spaces = Object.entries(cursor.tags);
  const total = sum(spaces.map(([, { version }]) => version));
  const read = sum(spaces.map(([id, { version }]) => Math.min(version, cursor.positions[id] ?? 0)));
  return {
    body: {
      ...contents,
      cursor: formatCursor(cursor),
      more: read < total,
      reset,
      progress: read / total,
    },
    tags: cursor.tags,
  };
}

const stillHolds = async (db: Database, cursor: Cursor, scope: string, latest: CommitTags) =>
  cursor.scope === scope &&
  Object.keys(cursor.tags).every((id) => id in latest) &&
  (await knowsCommits(db, cursor.tags));

const readPage = (pool: Pool, actorId: string, { since, maxBytes }: PullRequest) =>
  inSnapshot(pool, async (db) => {
    // Read again here: the role that filters the page must be as new as the page.
    const actor = activeActor(await findPerson(db, actorId));
    const scope = scopeOf(actor);
    const tags = await latestCommits(db, await spacesOf(db, actor));
    const previous = since ? parseCursor(since) : undefined;
    const reset = previous !== undefined && !(await stillHolds(db, previous, scope, tags));
    const cursor = { scope, tags, positions: (!reset && previous?.positions) || {} };
    return pageAt(cursor, await fillPage(db, actor, cursor, maxBytes), reset);
  });

/** The empty page for a cursor that is up to date, found without a transaction. */
async function emptyPage(db: Database, actor: Actor, spaceIds: string[], since: string) {
  const cursor = parseCursor(since);
  const page = pageAt(cursor, { records: {}, removed: {} }, false);
  if (page.body.more || cursor.scope !== scopeOf(actor)) return undefined;
  return formatTags(cursor.tags) === formatTags(await latestCommits(db, spaceIds))
    ? page
    : undefined;
}

/** The next page. If there is nothing new, it first waits for news until `patience` aborts. */
export async function pull(
  { db, live }: Runtime,
  actor: Actor,
  request: PullRequest,
  patience?: AbortSignal,
) {
  if (!request.since) return readPage(db, actor.id, request);
  const spaceIds = await spacesOf(db, actor);
  // Listening starts before the look, so that no change can fall between the two.
  const news = patience && live.nextChange(spaceIds, patience);
  const empty = await emptyPage(db, actor, spaceIds, request.since);
  if (empty) await news;
  return empty && (!patience || patience.aborted) ? empty : readPage(db, actor.id, request);
}
