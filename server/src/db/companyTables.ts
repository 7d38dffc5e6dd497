// A company, its people and its resources.
import * as domain from '@standmark/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { instant, oneOf } from './columns';
import { spaceId } from './systemTables';

/** The space leads every key, so that the tables can be sharded on it. */
export const recordKey = () => ({ spaceId: spaceId(), id: uuid().notNull() });
export const keyedBySpace = (t: { spaceId: PgColumn; id: PgColumn }) =>
  primaryKey({ columns: [t.spaceId, t.id] });
const moduleList = () => text({ enum: domain.modules }).array();

export const companies = pgTable(
  'companies',
  {
    ...recordKey(),
    name: text().notNull(),
    businessId: text().notNull(),
    country: text().notNull(),
    kind: text({ enum: domain.companyKinds }).notNull(),
    modules: moduleList().notNull(),
    linkCode: text(),
    managedBy: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    keyedBySpace(t),
    uniqueIndex('companies_by_link_code').on(t.linkCode),
    oneOf('company_kind', t.kind, domain.companyKinds),
    check('company_has_module', sql`cardinality(${t.modules}) > 0`),
  ],
);

export const users = pgTable(
  'users',
  {
    ...recordKey(),
    authSubject: text().notNull(),
    name: text().notNull(),
    companyId: uuid().notNull(),
    role: text({ enum: domain.roles }).notNull(),
    status: text({ enum: domain.userStatuses }).notNull(),
    modules: moduleList(),
  },
  (t) => [
    keyedBySpace(t),
    oneOf('user_role', t.role, domain.roles),
    oneOf('user_status', t.status, domain.userStatuses),
  ],
);

export const invites = pgTable(
  'invites',
  {
    ...recordKey(),
    code: text().notNull(),
    companyId: uuid().notNull(),
    role: text({ enum: domain.roles }).notNull(),
    modules: moduleList(),
    expiresAt: instant().notNull(),
    usedBy: uuid(),
    handedOverBy: uuid(),
  },
  (t) => [
    keyedBySpace(t),
    uniqueIndex('invites_by_code').on(t.code),
    oneOf('invite_role', t.role, domain.roles),
  ],
);

export const customerLinks = pgTable(
  'customer_links',
  {
    ...recordKey(),
    contractorId: uuid().notNull(),
    customerId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [keyedBySpace(t), uniqueIndex('links_by_customer').on(t.customerId, t.spaceId)],
);

export const resources = pgTable(
  'resources',
  {
    ...recordKey(),
    companyId: uuid().notNull(),
    name: text().notNull(),
    type: text({ enum: domain.resourceTypes }).notNull(),
    module: text({ enum: domain.modules }).notNull(),
    status: text({ enum: domain.resourceStatuses }).notNull(),
    dailyOutput: doublePrecision(),
    outputUnit: text({ enum: domain.units }),
    workdays: integer().array(),
    outages: jsonb(),
  },
  (t) => [
    keyedBySpace(t),
    oneOf('resource_type', t.type, domain.resourceTypes),
    oneOf('resource_module', t.module, domain.modules),
    oneOf('resource_status', t.status, domain.resourceStatuses),
  ],
);
