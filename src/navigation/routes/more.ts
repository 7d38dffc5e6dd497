import { isAdmin, isPlanner, mayLinkCustomers } from '@standmark/domain';
import { later } from './later';
import type { Routes, TabSpec } from './types';

const More = later('MoreScreen');
const Company = later('CompanyScreen');
const Customers = later('CustomersScreen');
const Resources = later('ResourcesScreen');
const Resource = later('ResourceScreen');

export const moreTab: TabSpec = {
  name: 'More',
  icon: 'menu',
  root: More,
  restingPane: (actor) => (isAdmin(actor) ? Company : isPlanner(actor) ? Resources : undefined),
  isFor: () => true,
};

export const moreRoutes: Routes = {
  Company: { component: Company, path: 'company', isFor: isAdmin },
  Customers: { component: Customers, path: 'customers', isFor: mayLinkCustomers },
  Resources: { component: Resources, path: 'resources', isFor: isPlanner },
  Resource: { component: Resource, path: 'resource', isForm: true, isFor: isPlanner },
};
