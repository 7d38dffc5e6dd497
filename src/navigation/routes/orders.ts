import { mayWriteOrders } from '@standmark/domain';
import { OrdersScreen } from '@screens/Orders/OrdersScreen';
import type { Routes, TabSpec } from './types';

export const ordersTab: TabSpec = {
  name: 'Orders',
  icon: 'clipboard',
  root: OrdersScreen,
  isFor: mayWriteOrders,
  isList: true,
};

export const ordersRoutes: Routes = {};
