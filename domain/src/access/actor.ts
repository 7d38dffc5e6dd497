import { modules, type CompanyKind, type Module, type Role } from '../model/enums';
import type { Company, Order, User } from '../model/records';

/** A member of a company, with all that decides what they may do and see. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  companyId: string;
  kind: CompanyKind;
  /** The modules that they may work in, whether or not the company has them switched on. */
  ownModules: readonly Module[];
  /** Those of their own that the company has switched on. */
  visibleModules: readonly Module[];
}

export function actorOf(user: User, company: Pick<Company, 'kind' | 'modules'>): Actor {
  const ownModules = (user.role === 'field' && user.modules) || modules;
  return {
    id: user.id,
    name: user.name,
    role: user.role,
    companyId: user.companyId,
    kind: company.kind,
    ownModules,
    visibleModules: modules.filter(
      (module) => ownModules.includes(module) && company.modules.includes(module),
    ),
  };
}

export const isAdmin = (actor: Actor) => actor.role === 'admin';
export const isContractor = (actor: Actor) => actor.kind === 'contractor';
export const isCustomer = (actor: Actor) => actor.kind === 'customer';
export const isPlanner = (actor: Actor) => isContractor(actor) && actor.role !== 'field';
export const mayWriteOrders = (actor: Actor) => isCustomer(actor) || isPlanner(actor);

/** An order is edited and sent by the side that wrote it. */
export const isOrderAuthor = (actor: Actor, order: Order) =>
  order.recordedBy ? isPlanner(actor) : isCustomer(actor);

/** A log, plot or note is corrected by its author or by an admin of the author's company. */
export const mayCorrect = (actor: Actor, entry: { userId: string; byCompanyId: string }) =>
  entry.byCompanyId === actor.companyId && (entry.userId === actor.id || isAdmin(actor));

/** Changes whenever what the actor may see does, which resets their devices' caches. */
export const scopeOf = (actor: Actor) =>
  [actor.companyId, actor.role, ...actor.visibleModules].join('.');

/** False for a field user none of whose modules is switched on. */
export const hasWork = (actor: Actor) => actor.visibleModules.length > 0;
