// Sign-in and the bookkeeping of sync.
import { entities, modules, staffCircles, type Entity } from '@standmark/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

const entity = () => text({ enum: entities as [Entity, ...Entity[]] });
const version = () => bigint({ mode: 'number' }).notNull();

/** One per company. Its row is the lock that puts the company's writes in order. */
export const spaces = pgTable('spaces', {
  id: uuid().primaryKey(),
  version: version().default(0),
  tag: text().notNull().default(''),
  lastOrderNumber: integer().notNull().default(0),
});

export const spaceId = () =>
  uuid()
    .notNull()
    .references(() => spaces.id);

export const commits = pgTable(
  'commits',
  { spaceId: spaceId(), version: version(), tag: text().notNull() },
  (t) => [primaryKey({ columns: [t.spaceId, t.version] })],
);

/** A row per record that exists or once did: its latest version and who sees it. */
export const feed = pgTable(
  'feed',
  {
    spaceId: spaceId(),
    entity: entity().notNull(),
    id: uuid().notNull(),
    version: version(),
    /** A copy of the record as JSON, so that a page is one scan. Null once it is deleted. */
    json: text(),
    /** Its length, to size a page before reading it. */
    size: integer().notNull(),
    staff: text({ enum: staffCircles }).notNull(),
    customerId: uuid(),
    module: text({ enum: modules }),
    everStaff: text({ enum: staffCircles }).notNull(),
    everCustomerId: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.spaceId, t.id, t.entity] }),
    uniqueIndex('feed_by_version').on(t.spaceId, t.version),
    index('feed_by_customer')
      .on(t.spaceId, t.everCustomerId, t.version)
      .where(sql`${t.everCustomerId} is not null`),
  ],
);

export const receipts = pgTable(
  'receipts',
  {
    spaceId: spaceId(),
    userId: uuid().notNull(),
    changeId: uuid().notNull(),
    entity: entity(),
    recordId: uuid(),
  },
  (t) => [primaryKey({ columns: [t.spaceId, t.userId, t.changeId] })],
);

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    authSubject: text().notNull().unique('accounts_by_subject'),
    name: text().notNull(),
    companyId: uuid().references(() => spaces.id),
    lastSyncAt: instant(),
  },
  (t) => [index('accounts_by_company').on(t.companyId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    expiresAt: instant().notNull(),
    /** Ended sessions stay until they expire, so that their user can be told why. */
    endedByDeactivation: boolean().notNull().default(false),
  },
  (t) => [index('sessions_by_account').on(t.accountId), index('sessions_by_end').on(t.expiresAt)],
);

export const usedNonces = pgTable(
  'used_nonces',
  { nonceHash: text().primaryKey(), expiresAt: instant().notNull() },
  (t) => [index('used_nonces_by_end').on(t.expiresAt)],
);

/** A row for each wrong invite or link code of the last few minutes. */
export const wrongCodes = pgTable(
  'wrong_codes',
  { accountId: uuid().notNull(), address: text().notNull(), triedAt: instant().notNull() },
  (t) => [
    index('wrong_codes_by_account').on(t.accountId),
    index('wrong_codes_by_address').on(t.address),
    index('wrong_codes_by_time').on(t.triedAt),
  ],
);
