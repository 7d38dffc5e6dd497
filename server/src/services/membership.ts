import { randomBytes, randomUUID } from 'node:crypto';
import * as domain from '@standmark/domain';
import type { z } from 'zod';
import { findPerson, lockPerson, setCompany } from '../db/accounts';
import { spaceWithInvite, spaceWithLinkCode } from '../db/records';
import { contractorsOf, createSpace } from '../db/spaces';
import type { Runtime } from '../runtime';
import { transact, type Transaction } from '../sync/transaction';

export const newCode = () => domain.codeFromBytes(randomBytes(domain.CODE_LENGTH));

/** Runs a rule in the actor's own space and answers with the record that it returns. */
export async function runInOwnSpace(
  { open }: Transaction,
  actor: domain.Actor,
  rule: (context: domain.Context) => domain.Ref,
) {
  const writer = await open(actor.companyId);
  const subject = await writer.editAs(actor, rule);
  return writer.read((records) => domain.replyFor(records, actor, subject));
}

/** A deactivated user who joins another company leaves the old one's list. */
async function moveAccount({ db, open }: Transaction, account: domain.Account, companyId: string) {
  if (account.companyId && account.companyId !== companyId) {
    await (await open(account.companyId)).edit((records) => records.remove('user', account.id));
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

export const joinCompany = (runtime: Runtime, accountId: string, code: string) =>
  transact(runtime, async (transaction) => {
    const { db, open } = transaction;
    const { account } = await lockPerson(db, accountId);
    const spaceId = await spaceWithInvite(db, code);
    if (!spaceId) throw domain.fieldRefusal('code', 'invite_not_valid');
    const issuer = await open(spaceId);
    const handedOver = await issuer.edit((records) =>
      domain.redeemInvite(records, account, code, issuer.now),
    );
    if (handedOver) await found(transaction, account, handedOver);
    else await moveAccount(transaction, account, spaceId);
  }).then(async ({ tags }) => ({ tags, body: (await findPerson(runtime.db, accountId)).account }));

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

export const linkCustomer = (runtime: Runtime, actor: domain.Actor, linkCode: string) =>
  transact(runtime, async (transaction) => {
    if (!domain.mayLinkCustomers(actor)) throw domain.refusal('forbidden');
    const customerId = await spaceWithLinkCode(transaction.db, linkCode);
    const home = customerId === undefined ? undefined : await transaction.open(customerId);
    const customer = await home?.read((records) => records.get('company', customerId));
    if (customer?.linkCode !== linkCode)
      throw domain.fieldRefusal('linkCode', 'link_code_not_valid');
    const others = (await contractorsOf(transaction.db, customer.id)).filter(
      (id) => id !== actor.companyId,
    );
    if (others.length >= domain.limits.contractorsPerCustomer)
      throw domain.fieldRefusal('linkCode', 'too_many_links');
    return runInOwnSpace(transaction, actor, (context) => domain.linkCustomer(context, customer));
  });
