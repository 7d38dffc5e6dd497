// Every screen behind the tabs, under its route's name. A stop has a `path`, whose :names come from
// `subjectsOf`, and may have `isFor`, `sheets` (each with the button that opens it) and `steps`.
import {
  isAdmin,
  isContractor,
  isCustomer,
  isPlanner,
  mayLinkCustomers,
  mayWriteOrders,
} from '@standmark/domain';
import {
  countStems,
  importBoundaries,
  importMachineFile,
  leaveUnsent,
  proposePlan,
  showList,
} from './flows';

const menu = 'More actions';

export const stops = {
  Orders: { path: '/orders', isFor: mayWriteOrders, sheets: { filters: 'Filters' } },
  Order: { path: '/orders/order/:runningOrder', isFor: mayWriteOrders, sheets: { menu } },
  'Order-received': {
    path: '/orders/order/:receivedOrder',
    isFor: mayWriteOrders,
    sheets: { reject: 'Reject' },
  },
  'Order-rejected': { path: '/orders/order/:rejectedOrder', isFor: mayWriteOrders },
  'Order-draft': { path: '/orders/order/:draft', isFor: isCustomer },
  OrderEditor: { path: '/orders/draft', isFor: mayWriteOrders, sheets: { date: /^Due date:/ } },
  'OrderEditor-blocks': {
    path: '/orders/draft?orderId=:draft&step=blocks',
    steps: importBoundaries,
  },
  'OrderEditor-preview': { path: '/orders/draft?orderId=:draft&step=preview' },
  DraftBlock: { path: '/orders/draft/:draft/block', sheets: { coordinates: 'Coordinates' } },

  Plan: { path: '/plan', isFor: isPlanner, steps: showList },
  Assign: { path: '/plan/assign', isFor: isPlanner },
  'Assign-block': { path: '/plan/assign?blockIds=:openBlock', isFor: isPlanner },
  'Assign-edit': { path: '/plan/assign?assignmentId=:assignment', isFor: isPlanner },
  ProposePlan: { path: '/plan/propose', isFor: isPlanner, steps: proposePlan },

  Map: { path: '/map' },
  Block: { path: '/map/block/:runningBlock', sheets: { menu } },
  'Block-assigned': { path: '/map/block/:assignedBlock' },
  'Block-assessed': { path: '/map/block/:assessedBlock' },
  WorkLog: { path: '/map/block/:runningBlock/log', isFor: isContractor },
  Plot: { path: '/map/block/:runningBlock/plot', steps: countStems },
  Note: { path: '/map/block/:runningBlock/note' },
  MachineFile: {
    path: '/map/machine-file/:runningBlock',
    isFor: isContractor,
    steps: importMachineFile,
  },

  Quality: { path: '/quality', sheets: { filters: 'Filters' } },
  BlockQuality: { path: '/quality/block/:assessedBlock/quality' },
  'BlockQuality-no-plots': { path: '/quality/block/:assignedBlock/quality' },
  Assessment: { path: '/quality/block/:doneBlock/assessment' },
  'Assessment-too-early': { path: '/quality/block/:runningBlock/assessment', isFor: isContractor },
  QualityOverview: { path: '/quality/overview' },

  More: { path: '/more' },
  Company: {
    path: '/more/company',
    isFor: isAdmin,
    sheets: { edit: /Edit company/, invite: 'Invite', user: /Field worker|Inspector/ },
  },
  Customers: {
    path: '/more/customers',
    isFor: mayLinkCustomers,
    sheets: { link: 'Link a customer', add: 'Add without account' },
  },
  Resources: { path: '/more/resources', isFor: isPlanner },
  Resource: { path: '/more/resource', isFor: isPlanner },
  'Resource-edit': { path: '/more/resource?resourceId=:resource', isFor: isPlanner },
  Exports: { path: '/more/exports' },
  Gone: { path: '/map/block/gone' },
  // Last, since what it leaves unsent would show on the other screens.
  Sync: { path: '/more/sync', steps: leaveUnsent },
};
