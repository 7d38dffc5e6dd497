// Founding, joining and leaving a company. These need a connection, so only servers run them.
import type { z } from 'zod';
import { isAdmin } from '../access/actor';
import { instantAfter } from '../calendar';
import { rolesOf } from '../model/enums';
import type { newCompany, newInvite } from '../model/inputs';
import type { Account, Company, Invite } from '../model/records';
import { fieldRefusal, refusal } from '../model/refusal';
import type { Overlay } from '../records/overlay';
import type { Records } from '../records/records';
import { allow, find, subjectId, type Context, type Rules } from './context';

const INVITE_DAYS = 7;

export const isOpenInvite = (invite: Invite, now: string) =>
  !invite.usedBy && invite.expiresAt > now;

export const isActiveMember = (account: Account) =>
  account.companyId !== null && account.status === 'active';

function admit(
  records: Overlay,
  account: Account,
  { companyId, role, modules }: Pick<Invite, 'companyId' | 'role' | 'modules'>,
) {
  if (isActiveMember(account)) throw refusal('already_member');
  return records.put('user', { ...account, companyId, role, modules, status: 'active' });
}

/** A deactivated user who joins another company leaves the old one's list. */
export function releaseUser(records: Overlay, id: string) {
  if (records.get('user', id)?.status === 'active') throw refusal('already_member');
  records.remove('user', id);
}

export type Founding = z.output<typeof newCompany> &
  Pick<Company, 'id' | 'createdAt'> & { linkCode: string };

export function foundCompany(
  records: Overlay,
  founder: Account,
  { kind = 'contractor', linkCode, ...fields }: Founding,
) {
  admit(records, founder, { companyId: fields.id, role: 'admin' });
  return records.put('company', {
    ...fields,
    kind,
    linkCode: kind === 'customer' ? linkCode : null,
    managedBy: null,
  });
}

export function issueInvite(
  context: Context,
  { role, modules, customerId }: z.output<typeof newInvite>,
  code: string,
) {
  const { actor, records } = context;
  allow(isAdmin(actor));
  if (customerId) allow(find(context, 'company', customerId).managedBy === actor.companyId);
  const available = customerId ? ['admin'] : rolesOf[actor.kind];
  if (!available.includes(role)) throw fieldRefusal('role', 'role_not_available');
  return records.put('invite', {
    id: context.newId(),
    code,
    role,
    companyId: customerId ?? actor.companyId,
    handedOverBy: customerId && actor.companyId,
    modules: role === 'field' ? modules : null,
    expiresAt: instantAfter(new Date(context.now), INVITE_DAYS),
  });
}

/**
 * Uses up an invite in the space that issued it. For a handover it returns the customer, which the
 * caller then founds in a space of its own.
 */
export function redeemInvite(
  records: Overlay,
  account: Account,
  code: string,
  now: string,
): Company | undefined {
  const [invite] = records.where('invite', 'code', code);
  const company = records.get('company', invite?.companyId);
  if (
    isActiveMember(account) &&
    account.companyId === invite?.companyId &&
    invite.usedBy === account.id
  )
    throw refusal('already_member');
  if (!invite || !company || !isOpenInvite(invite, now))
    throw fieldRefusal('code', 'invite_not_valid');
  if (!invite.handedOverBy) {
    records.put('invite', { ...invite, usedBy: account.id });
    admit(records, account, invite);
    return undefined;
  }
  for (const { id } of records.where('invite', 'companyId', company.id))
    records.remove('invite', id);
  records.put('company', { ...company, managedBy: null });
  return company;
}

const hasOrders = (records: Records, companyId: string) =>
  records.where('order', 'contractorId', companyId).length +
    records.where('order', 'customerId', companyId).length >
  0;

export const mayLeaveCompany = (records: Records, companyId: string) =>
  records.where('user', 'companyId', companyId).length <= 1 && !hasOrders(records, companyId);

/** Takes a company out of one space. Leaving runs it in the company's own and in its contractors'. */
export function dissolveCompany(records: Overlay, companyId: string) {
  if (!mayLeaveCompany(records, companyId)) throw refusal('cannot_leave');
  const links = [
    ...records.where('customerLink', 'customerId', companyId),
    ...records.where('customerLink', 'contractorId', companyId),
  ];
  const invites = [
    ...records.where('invite', 'companyId', companyId),
    ...records.where('invite', 'handedOverBy', companyId),
  ];
  for (const link of links) {
    records.remove('customerLink', link.id);
    records.remove('company', link.customerId);
  }
  for (const { id } of invites) records.remove('invite', id);
  for (const entity of ['user', 'resource'] as const) {
    for (const { id } of records.where(entity, 'companyId', companyId)) records.remove(entity, id);
  }
  records.remove('company', companyId);
}

export const inviteRules: Rules = {
  delete(context, change) {
    allow(isAdmin(context.actor));
    const invite = find(context, 'invite', subjectId(change));
    if (invite.usedBy) throw refusal('invite_not_valid');
    return context.records.remove('invite', invite.id);
  },
};
