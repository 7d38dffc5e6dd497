// The access table's rows for `POST /changes`, by operation and entity.
import { randomUUID } from 'node:crypto';
import { changes, modules } from '@standmark/domain';
import { hire } from '../../../dev/demo/member';
import * as build from '../../support/builders';
import { company, newInvite, onJob } from './accessTable';
import { update } from './calls';
import { saved } from './world';

const newWorker = async ({ own, signIn }) =>
  hire(own.admin, await build.newPerson(signIn), 'field');
const assign = ({ blockId }, { resourceId }) => build.anAssignment({ blockId, resourceId });

/** The rows for editing and for deleting the record that `make` gives the id of. */
const editAndDelete = (entity, statuses, fields, make) => [
  [
    `update ${entity}`,
    statuses,
    async (world) => update(entity, { id: await make(world), ...fields }),
  ],
  [`delete ${entity}`, statuses, async (world) => changes.remove(entity, await make(world))],
];
const inBlock =
  (builder) =>
  ({ job }) =>
    builder({ blockId: job.blockId });
const entryBy = (role, builder) => (world) => saved(world.own[role], inBlock(builder)(world));

export const changeRows = [
  [
    'update company',
    '200 403 403 403 403 403 | 404 404 404 403 403 | 404',
    ({ own }) => update('company', { id: own.admin.companyId, ...company }),
  ],
  [
    'update user',
    '200 403 200 404 404 403 | 404',
    ({ own }) => update('user', { id: own.field.id, name: randomUUID() }),
  ],
  [
    'update user',
    '200 403 403 404 404 403 | 404',
    ({ own }) => update('user', { id: own.field.id, role: 'field', modules }),
  ],
  [
    'update user',
    '200 403 403 404 404 403 | 404',
    async (world) => update('user', { id: (await newWorker(world)).id, status: 'deactivated' }),
  ],
  [
    'update user',
    '404 404 404 200 403 404 | 404',
    ({ own }) => update('user', { id: own.inspector.id, role: 'customer_inspector' }),
  ],
  [
    'delete invite',
    '200 403 403 404 403 403 | 404 403 403 404 403',
    async (world) => changes.remove('invite', (await newInvite(world)).id),
  ],
  ['create resource', '200 200 403 403 403 403 | 200 200 403 403 403', () => build.aResource()],
  ...editAndDelete('resource', '200 200 403 404 404 403 | 404', { name: 'H2' }, ({ own }) =>
    saved(own.admin, build.aResource()),
  ),
  [
    'create order',
    '200 200 403 200 200 403 | 200 200 403 200 200 | 404 404 403 404 404',
    ({ own }) =>
      build.anOrder({ contractorId: own.admin.companyId, customerId: own.buyer.companyId }),
  ],
  ...editAndDelete(
    'order',
    '404 404 404 200 200 404 | 404',
    { notes: 'Soon' },
    onJob('draft', (job) => job.orderId),
  ),
  ...editAndDelete('order', '200 200 404 404 404 404 | 404', { notes: 'Soon' }, ({ own }) =>
    saved(own.planner, build.anOrder({ customerId: own.buyer.companyId })),
  ),
  ...editAndDelete(
    'order',
    '403 403 403 422 422 404 | 404',
    { notes: 'Late' },
    ({ job }) => job.orderId,
  ),
  [
    'create block',
    '404 404 404 200 200 404 | 404',
    onJob('draft', ({ orderId }) => build.aBlock({ orderId })),
  ],
  ...editAndDelete(
    'block',
    '404 404 404 200 200 404 | 404',
    { areaHa: 2 },
    onJob('draft', (job) => job.blockId),
  ),
  [
    'update block',
    '200 200 200 403 403 404 | 404',
    onJob('planned', (job) => changes.startBlock(job.blockId)),
  ],
  [
    'update block',
    '200 200 403 403 403 404 | 404',
    onJob('assigned', (job) => changes.shelveBlock(job.blockId, 'Thaw')),
  ],
  ['create assignment', '200 200 404 403 403 404 | 404', onJob('received', assign)],
  ...editAndDelete(
    'assignment',
    '200 200 403 403 403 404 | 404',
    { sequence: 9 },
    onJob('assigned', (job) => job.assignmentIds[0]),
  ),
  [
    'update plan',
    '200 200 403 403 403 403 | 404 404 403 403 403',
    onJob('assigned', (job, own) =>
      update('plan', { put: [assign(job, own).payload], remove: job.assignmentIds }),
    ),
  ],
  ['create workLog', '200 200 200 403 403 404 | 404', inBlock(build.aLog)],
  ...editAndDelete(
    'workLog',
    '200 403 200 403 403 404 | 404',
    { hours: 3 },
    entryBy('field', build.aLog),
  ),
  ['create qualityPlot', '200 200 200 200 200 404 | 404', inBlock(build.aPlot)],
  ...editAndDelete(
    'qualityPlot',
    '200 403 200 403 403 404 | 404',
    { stemCount: 3 },
    entryBy('field', build.aPlot),
  ),
  ...editAndDelete(
    'qualityPlot',
    '403 403 403 200 200 404 | 404',
    { stemCount: 3 },
    entryBy('inspector', build.aPlot),
  ),
  ['create assessment', '409 409 409 403 403 404 | 404', inBlock(build.anAssessment)],
  ['create note', '200 200 200 200 200 404 | 404', inBlock(build.aNote)],
  ...editAndDelete(
    'note',
    '200 403 200 403 403 404 | 404',
    { text: 'Soft ground' },
    entryBy('field', build.aNote),
  ),
  [
    'create photo',
    '200 | 200',
    () => changes.create('photo', { id: randomUUID(), lat: 62, lng: 25 }),
  ],
];
