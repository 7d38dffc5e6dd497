// A contractor's customers. Each has a copy in the contractor's space, without its link code.
import type { z } from 'zod';
import { isAdmin, isContractor, type Actor } from '../access/actor';
import { modules } from '../model/enums';
import type { managedCustomerFields } from '../model/inputs';
import type { Company } from '../model/records';
import type { Overlay } from '../records/overlay';
import type { Records, Ref } from '../records/records';
import { allow, find, type Context } from './context';

export const mayLinkCustomers = (actor: Actor) => isContractor(actor) && isAdmin(actor);

export const copyCustomer = (records: Overlay, customer: Company) =>
  records.put('company', { ...customer, linkCode: null });

export const linkBetween = (records: Records, contractorId: string, customerId: string) =>
  records
    .where('customerLink', 'customerId', customerId)
    .find((link) => link.contractorId === contractorId);

/** A contractor's customers, or a customer's contractors. */
export const partnersOf = (records: Records, actor: Actor) =>
  records
    .all('customerLink')
    .flatMap(
      (link) =>
        records.get('company', isContractor(actor) ? link.customerId : link.contractorId) ?? [],
    );

export function linkCustomer(context: Context, customer: Company): Ref {
  const { actor, records } = context;
  allow(mayLinkCustomers(actor));
  copyCustomer(records, customer);
  return records.put(
    'customerLink',
    linkBetween(records, actor.companyId, customer.id) ?? {
      id: context.newId(),
      contractorId: actor.companyId,
      customerId: customer.id,
      createdAt: context.now,
    },
  );
}

/** Adds a customer that has no account. Its id is the server's, so that no real company can be claimed. */
export function addManagedCustomer(
  context: Context,
  id: string,
  input: z.output<typeof managedCustomerFields>,
): Ref {
  const contractor = find(context, 'company', context.actor.companyId);
  linkCustomer(context, {
    id,
    name: input.name,
    businessId: input.businessId ?? '',
    country: input.country ?? contractor.country,
    kind: 'customer',
    modules: [...modules],
    managedBy: contractor.id,
    createdAt: context.now,
  });
  return { entity: 'company', id };
}
