import { isAdmin, isCustomer } from '../access/actor';
import { rolesOf } from '../model/enums';
import { companyFields, managedCustomerFields, userFields } from '../model/inputs';
import type { User } from '../model/records';
import { fieldRefusal, refusal } from '../model/refusal';
import { allow, alters, find, merge, subjectId, type Context, type Rules } from './context';

export const companyRules: Rules = {
  update(context, change) {
    const { actor, records } = context;
    const company = find(context, 'company', subjectId(change));
    allow(isAdmin(actor) && (company.managedBy ?? company.id) === actor.companyId);
    const fields = company.managedBy ? managedCustomerFields : companyFields;
    return records.put('company', {
      ...company,
      ...merge(context, 'company', company, fields, change),
    });
  },
};

export function replaceLinkCode(context: Context, companyId: string, linkCode: string) {
  const company = find(context, 'company', companyId);
  allow(isCustomer(context.actor) && company.id === context.actor.companyId);
  return context.records.put('company', { ...company, linkCode });
}

const isActiveAdmin = (user: Pick<User, 'role' | 'status'>) =>
  user.role === 'admin' && user.status === 'active';

/** An admin has seen every code, and could come back in with one. */
function withdrawUnusedInvites({ records }: Context) {
  for (const { id, usedBy } of records.all('invite')) if (!usedBy) records.remove('invite', id);
}

export const userRules: Rules = {
  update(context, change) {
    const { actor, records } = context;
    const user = find(context, 'user', subjectId(change));
    const onlyRenames =
      'name' in change.payload && !alters(change, user, ['role', 'status', 'modules']);
    allow(isAdmin(actor) || (user.id === actor.id && onlyRenames));
    const edited = merge(context, 'user', user, userFields, change);
    if (!rolesOf[actor.kind].includes(edited.role))
      throw fieldRefusal('role', 'role_not_available');
    const saved = records.put('user', {
      ...edited,
      modules: edited.role === 'field' ? edited.modules : null,
    });
    if (!records.where('user', 'companyId', user.companyId).some(isActiveAdmin))
      throw refusal('last_admin');
    if (user.id !== actor.id && isActiveAdmin(user) && !isActiveAdmin(edited))
      withdrawUnusedInvites(context);
    return saved;
  },
};
