import { mayWriteOrders } from '@standmark/domain';
import { OrdersRestingPane } from '@screens/Orders/OrdersRestingPane';
import { OrdersScreen } from '@screens/Orders/OrdersScreen';
import { later } from './later';
import type { Routes, TabSpec } from './types';

export const ordersTab: TabSpec = {
  name: 'Orders',
  icon: 'clipboard',
  root: OrdersScreen,
  isFor: mayWriteOrders,
  restingPane: () => OrdersRestingPane,
};

export const ordersRoutes: Routes = {
  Order: {
    component: later('OrderScreen'),
    path: 'order/:orderId',
  },
  OrderEditor: {
    component: later('OrderEditorScreen'),
    path: 'draft',
    isForm: true,
    isFor: mayWriteOrders,
  },
  DraftBlock: {
    component: later('DraftBlockScreen'),
    path: 'draft/:orderId/block',
    isForm: true,
    isFor: mayWriteOrders,
  },
};
