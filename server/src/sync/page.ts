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
/** `latest` is the space's version when the reader's access was read. */
export type FeedReader = (stretch: Stretch & { latest: number }) => ReturnType<typeof readFeed>;

interface News {
  rows: FeedRow[];
  /** A later commit may have moved a row out of these, so the device must read on at once. */
  isOvertaken: boolean;
}

/** In any of their modules, since a draft can move to one that is switched off. */
const mayHaveSeen = (actor: Actor, row: FeedRow) =>
  isInAudience(actor, pastAudience(row), actor.ownModules);

/**
 * Reads on from `cursor.positions`, and moves them. It stops at the cursor's tags, which were read
 * at one moment with the actor's access, so no row is filtered by access that is older than the row.
 */
export async function readNews(
  read: FeedReader,
  actor: Actor,
  { tags, positions }: Cursor,
  maxBytes: number,
): Promise<News> {
  const news: News = { rows: [], isOvertaken: false };
  let bytes = maxBytes;
  for (const [spaceId, { version: latest }] of Object.entries(tags)) {
    const after = positions[spaceId] ?? 0;
    if (bytes <= 0 || after >= latest) continue;
    const customerId = spaceId === actor.companyId ? undefined : actor.companyId;
    const { rows, nextVersion } = await read({ spaceId, after, latest, bytes, customerId });
    const last = rows.at(-1)?.version ?? after;
    positions[spaceId] = nextVersion && nextVersion <= latest ? last : latest;
    if ((nextVersion ?? last) > latest) news.isOvertaken = true;
    // A device that starts from nothing has nothing to remove.
    const concerns = after === 0 ? isInAudience : mayHaveSeen;
    news.rows = news.rows.concat(
      rows.filter((row) => row.version <= latest && concerns(actor, row)),
    );
    bytes -= sum(rows.map(({ size }) => size));
  }
  return news;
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

export function pageAt(actor: Actor, cursor: Cursor, news?: News, reset = false): Page {
  const { more, progress } = progressOf(cursor);
  const bySight = groupBy(news?.rows ?? [], (row) => isInAudience(actor, row));
  const records = listsByEntity(bySight.get(true), (row) => recordFor(actor, row));
  const removed = listsByEntity(bySight.get(false), ({ id }) => `"${id}"`);
  const rest: Omit<SyncPage, 'records' | 'removed'> = {
    cursor: formatCursor(cursor),
    reset,
    more: more || Boolean(news?.isOvertaken),
    progress,
  };
  return {
    body: `{"records":${records},"removed":${removed},${JSON.stringify(rest).slice(1)}`,
    tags: cursor.tags,
  };
}
