// What devices and the server exchange to stay in step.
import { z } from 'zod';
import { entities, type Entity, type RecordOf } from './records';
import * as v from './values';

const values = z.record(z.string(), z.unknown());

export const changeSchema = z.object({
  id: v.id,
  /** `plan` edits several assignments as one change. */
  entity: v.choice([...entities, 'plan']),
  op: v.choice(['create', 'update', 'delete']),
  payload: values,
  /** The values that the device had for what it changes. */
  base: values.nullish(),
  madeAt: v.instant.nullish(),
  /** How far the sender's time zone is ahead of UTC, which decides what day it is for them. */
  utcOffsetMinutes: z.int().min(-720).max(840).nullish(),
});
export type Change = z.infer<typeof changeSchema>;
/** A change before the queue has given it an id and a time. */
export type ChangeRequest = Omit<Change, 'id' | 'madeAt'>;

export interface ChangeResult {
  id: string;
  status: number;
  body: unknown;
}

export interface SyncPage {
  records: { [E in Entity]?: RecordOf<E>[] };
  removed: { [E in Entity]?: string[] };
  cursor: string;
  more: boolean;
  /** The device drops its cache before it stores this page. */
  reset: boolean;
  /** How far the cursor has come, from 0 to 1. */
  progress: number;
}

/** The JSON in one page. The usual size takes about 10 s, compressed, at 100 kbit/s. */
export const pageBytes = { least: 1000, usual: 500_000, most: 8_000_000 };

export const COMMIT_TAGS_HEADER = 'commit-tags';

/** The newest commit seen in each space. A server that lacks one was restored from a backup. */
export type CommitTags = Record<string, { version: number; tag: string }>;

/** A reply, with the commits that a device should remember for it. */
export interface Tagged<Body> {
  body: Body;
  tags: CommitTags;
}

export const formatTags = (tags: CommitTags) =>
  Object.entries(tags)
    .map(([space, { version, tag }]) => `${space}.${version}.${tag}`)
    .join('_');

export function parseTags(header: string): CommitTags {
  const tags: CommitTags = {};
  for (const part of header.split('_')) {
    const [, space, version, tag] =
      /^([\da-f-]{36})\.(\d{1,15})\.([\da-f]{1,32})$/.exec(part) ?? [];
    if (space && tag && v.id.safeParse(space).success)
      tags[space] = { version: Number(version), tag };
  }
  return tags;
}

export function newestTags(known: CommitTags, seen: CommitTags): CommitTags {
  const newer = Object.entries(seen).filter(
    ([space, { version }]) => version > (known[space]?.version ?? -1),
  );
  return { ...known, ...Object.fromEntries(newer) };
}
