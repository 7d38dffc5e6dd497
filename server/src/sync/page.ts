// A page of sync, put together from the feed's JSON without parsing it.
import {
  groupBy,
  hasHiddenFields,
  isInAudience,
  redact,
  sum,
  type Actor,
  type SyncPage,
  type Tagged,
} from '@standmark/domain';
import { pastAudience, type FeedRow, type readFeed, type Stretch } from '../db/feed';
import { formatCursor, type Cursor } from './cursor';

/** A SyncPage as JSON. */
export type Page = Tagged<string>;
export type FeedReader = (stretch: Stretch) => ReturnType<typeof readFeed>;

/** In any of their modules, since a draft can move to one that is switched off. */
const mayHaveSeen = (actor: Actor, row: FeedRow) =>
  isInAudience(actor, pastAudience(row), actor.ownModules);

/** Reads on from `cursor.positions`, and moves them. */
export async function readNews(
  read: FeedReader,
  actor: Actor,
  { tags, positions }: Cursor,
  maxBytes: number,
) {
  const news: FeedRow[][] = [];
  let bytes = maxBytes;
  for (const [spaceId, latest] of Object.entries(tags)) {
    const after = positions[spaceId] ?? 0;
    if (bytes <= 0 || after >= latest.version) continue;
    const customerId = spaceId === actor.companyId ? undefined : actor.companyId;
    const { rows, size, isAll } = await read({ spaceId, after, bytes, customerId });
    positions[spaceId] = isAll ? latest.version : (rows.at(-1)?.version ?? after);
    // A device that starts from nothing has nothing to remove.
    const concerns = after === 0 ? isInAudience : mayHaveSeen;
    news.push(rows.filter((row) => concerns(actor, row)));
    bytes -= size;
  }
  return news.flat();
}

function recordFor(actor: Actor, { entity, json }: FeedRow) {
  if (!json) throw new Error(`A ${entity} in the feed has no JSON`);
  return hasHiddenFields(actor, entity)
    ? JSON.stringify(redact(actor, entity, JSON.parse(json)))
    : json;
}

function listsByEntity(rows: FeedRow[] = [], itemFor: (row: FeedRow) => string) {
  const lists = [...groupBy(rows, ({ entity }) => entity)].map(
    ([entity, group]) => `"${entity}":[${group.map(itemFor).join()}]`,
  );
  return `{${lists.join()}}`;
}

export function progressOf({ tags, positions }: Cursor) {
  const spaces = Object.entries(tags);
  const total = sum(spaces.map(([, { version }]) => version));
  const read = sum(spaces.map(([id, { version }]) => Math.min(version, positions[id] ?? 0)));
  return { more: read < total, progress: read / total };
}

export function pageAt(actor: Actor, cursor: Cursor, news: FeedRow[] = [], reset = false): Page {
  const bySight = groupBy(news, (row) => isInAudience(actor, row));
  const records = listsByEntity(bySight.get(true), (row) => recordFor(actor, row));
  const removed = listsByEntity(bySight.get(false), ({ id }) => `"${id}"`);
  const rest: Omit<SyncPage, 'records' | 'removed'> = {
    cursor: formatCursor(cursor),
    reset,
    ...progressOf(cursor),
  };
  return {
    body: `{"records":${records},"removed":${removed},${JSON.stringify(rest).slice(1)}`,
    tags: cursor.tags,
  };
}
