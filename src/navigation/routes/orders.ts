import { mayWriteOrders } from '@standmark/domain';
import { useOrdersToAnswer } from '@screens/Orders/hooks/useOrdersToAnswer';
import { OrdersRestingPane } from '@screens/Orders/OrdersRestingPane';
import { OrdersScreen } from '@screens/Orders/OrdersScreen';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes, TabSpec } from './types';

const screens = () => import('@screens/Orders');

export const ordersTab: TabSpec = {
  name: 'Orders',
  icon: 'clipboard',
  root: OrdersScreen,
  isFor: mayWriteOrders,
  restingPane: () => OrdersRestingPane,
  useCount: useOrdersToAnswer,
};

export const ordersRoutes: Routes = {
  Order: {
    component: lazyScreen(async () => (await screens()).OrderScreen),
    path: 'order/:orderId',
  },
  OrderEditor: {
    component: lazyScreen(async () => (await screens()).OrderEditorScreen),
    path: 'draft',
    isForm: true,
    isFor: mayWriteOrders,
  },
  DraftBlock: {
    component: lazyScreen(async () => (await screens()).DraftBlockScreen),
    path: 'draft/:orderId/block',
    isForm: true,
    isFor: mayWriteOrders,
  },
};
