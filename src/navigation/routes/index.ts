import { blockRoutes } from './block';
import { importsRoutes } from './imports';
import { mapTab } from './map';
import { moreRoutes, moreTab } from './more';
import { ordersRoutes, ordersTab } from './orders';
import { planRoutes, planTab } from './plan';
import { qualityRoutes, qualityTab } from './quality';
import { reportsRoutes } from './reports';
import { syncRoutes } from './sync';
import type { RouteSpec } from './types';

export const tabs = [ordersTab, planTab, mapTab, qualityTab, moreTab];

/** Every tab's stack has them all, so that a block opens where it was tapped and Back returns there. */
export const routes = {
  ...ordersRoutes,
  ...planRoutes,
  ...blockRoutes,
  ...qualityRoutes,
  ...importsRoutes,
  ...reportsRoutes,
  ...moreRoutes,
  ...syncRoutes,
} as Record<string, RouteSpec<object>>;
