import { isAdmin, isPlanner, mayLinkCustomers } from '@standmark/domain';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes, TabSpec } from './types';

const More = lazyScreen(async () => (await import('@screens/More/MoreScreen')).MoreScreen);
const Company = lazyScreen(async () => (await import('@screens/More/CompanyScreen')).CompanyScreen);
const Customers = lazyScreen(
  async () => (await import('@screens/More/CustomersScreen')).CustomersScreen,
);
const Resources = lazyScreen(
  async () => (await import('@screens/More/ResourcesScreen')).ResourcesScreen,
);
const Resource = lazyScreen(
  async () => (await import('@screens/More/ResourceScreen')).ResourceScreen,
);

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
