import { randomUUID } from 'node:crypto';
import * as domain from '@standmark/domain';
import type { z } from 'zod';
import { findPerson, lockPerson, setCompany } from '../db/accounts';
import { spaceWithInvite, spaceWithLinkCode } from '../db/records';
import { contractorsOf, createSpace } from '../db/spaces';
import type { Runtime } from '../runtime';
import { actorNow, transact, type Transaction } from '../sync/transaction';
import { newCode, tryCode } from './codes';

/** A code, and the network address that it came from. */
interface TypedCode {
  code: string;
  address: string;
}

/** Runs a rule in the actor's own space and answers with the record that it returns. */
export async function runInOwnSpace(
  transaction: Transaction,
  caller: domain.Actor,
  rule: (context: domain.Context) => domain.Ref,
) {
  const writer = await transaction.open(caller.companyId);
  const actor = await actorNow(transaction, caller);
  const subject = await writer.editAs(actor, rule);
  return writer.read((records) => domain.replyFor(records, actor, subject));
}

async function moveAccount({ db, open }: Transaction, account: domain.Account, companyId: string) {
  if (account.companyId && account.companyId !== companyId) {
    const former = await open(account.companyId);
    await former.edit((records) => domain.releaseUser(records, account.id));
  }
  await setCompany(db, account.id, companyId);
}

async function found(
  transaction: Transaction,
  founder: domain.Account,
  company: Omit<domain.Founding, 'linkCode'>,
) {
  await createSpace(transaction.db, company.id);
  const writer = await transaction.open(company.id);
  const founding = { ...company, linkCode: newCode() };
  await writer.edit((records) => domain.foundCompany(records, founder, founding));
  await moveAccount(transaction, founder, company.id);
  return writer.records.get('company', company.id);
}

export const createCompany = (
  runtime: Runtime,
  accountId: string,
  input: z.output<typeof domain.newCompany>,
) =>
  transact(runtime, async (transaction) => {
    const { account } = await lockPerson(transaction.db, accountId);
    return found(transaction, account, {
      ...input,
      id: randomUUID(),
      createdAt: runtime.clock().toISOString(),
    });
  });

export async function joinCompany(
  runtime: Runtime,
  accountId: string,
  { code, address }: TypedCode,
) {
  const spaceId = await tryCode(runtime, { accountId, address }, (db) => spaceWithInvite(db, code));
  if (!spaceId) throw domain.fieldRefusal('code', 'invite_not_valid');
  const { tags } = await transact(runtime, async (transaction) => {
    const { account } = await lockPerson(transaction.db, accountId);
    const issuer = await transaction.open(spaceId);
    const handedOver = await issuer.edit((records) =>
      domain.redeemInvite(records, account, code, issuer.now),
    );
    if (handedOver) await found(transaction, account, handedOver);
    else await moveAccount(transaction, account, spaceId);
  });
  return { tags, body: (await findPerson(runtime.db, accountId)).account };
}

export async function leaveCompany(runtime: Runtime, { id, companyId }: domain.Actor) {
  await transact(runtime, async ({ db, open }) => {
    const { actor } = await lockPerson(db, id);
    if (actor?.companyId !== companyId) throw domain.refusal('no_company');
    await open(companyId);
    for (const spaceId of [companyId, ...(await contractorsOf(db, companyId))]) {
      await (await open(spaceId)).edit((records) => domain.dissolveCompany(records, companyId));
    }
    await setCompany(db, id, null);
  });
  return (await findPerson(runtime.db, id)).account;
}

export async function linkCustomer(
  runtime: Runtime,
  actor: domain.Actor,
  { code, address }: TypedCode,
) {
  if (!domain.mayLinkCustomers(actor)) throw domain.refusal('forbidden');
  const notValid = domain.fieldRefusal('linkCode', 'link_code_not_valid');
  const guesser = { accountId: actor.id, address };
  const customerId = await tryCode(runtime, guesser, (db) => spaceWithLinkCode(db, code));
  if (!customerId) throw notValid;
  return transact(runtime, async (transaction) => {
    const home = await transaction.open(customerId);
    const customer = await home.read((records) => records.get('company', customerId));
    if (customer?.linkCode !== code) throw notValid;
    const contractors = await contractorsOf(transaction.db, customer.id);
    if (new Set(contractors).add(actor.companyId).size > domain.limits.contractorsPerCustomer)
      throw domain.fieldRefusal('linkCode', 'too_many_links');
    return runInOwnSpace(transaction, actor, (context) => domain.linkCustomer(context, customer));
  });
}
