import { mayWriteOrders } from '@standmark/domain';
import { useOrdersToAnswer } from '@screens/Orders/hooks/useOrdersToAnswer';
import { OrdersScreen } from '@screens/Orders/OrdersScreen';
import { lazyScreen } from './lazyScreen';
import type { Routes, TabSpec } from './types';

export const ordersTab: TabSpec = {
  name: 'Orders',
  icon: 'clipboard',
  root: OrdersScreen,
  isFor: mayWriteOrders,
  isList: true,
  useCount: useOrdersToAnswer,
};

export const ordersRoutes: Routes = {
  Order: {
    component: lazyScreen(async () => (await import('@screens/Orders/OrderScreen')).OrderScreen),
    path: 'order/:orderId',
  },
  OrderEditor: {
    component: lazyScreen(
      async () => (await import('@screens/Orders/OrderEditorScreen')).OrderEditorScreen,
    ),
    path: 'draft',
    isForm: true,
    isFor: mayWriteOrders,
  },
  DraftBlock: {
    component: lazyScreen(
      async () => (await import('@screens/Orders/DraftBlockScreen')).DraftBlockScreen,
    ),
    path: 'draft/:orderId/block',
    isForm: true,
    isFor: mayWriteOrders,
  },
};
