// Who may do what to one job's companies and records. A row's statuses read
//   own companies | linked companies | unrelated companies (as linked, when left out)
// and within each: admin, planner, field, customer's admin, inspector. Own companies add a field
// user of another module. One status stands for all. A row's function makes a fresh target.
import { randomUUID } from 'node:crypto';
import { modules } from '@standmark/domain';
import { found } from '../../../dev/demo/member';
import * as build from '../../support/builders';
import { change, get, photoUpload, picture, post, upload } from './calls';
import { setUpAssessableJob } from './world';

export const company = { name: 'Spruce', businessId: '1', country: 'Finland', modules };
const period = `start=${build.inDays(-1)}&end=${build.inDays(1)}`;
const patch = (id) => ({ method: 'PATCH', url: `/companies/${id}`, body: { name: randomUUID() } });
export const onJob =
  (stage, request) =>
  async ({ own }) =>
    request(await build.setUpJob(own, stage), own);
export const newInvite = ({ own }) => own.admin.api.createInvite({ role: 'field' });

async function newPhoto({ own, job }) {
  const id = randomUUID();
  await own.field.save(build.aLog({ blockId: job.blockId, photoIds: [id] }));
  return id;
}

async function newLinkCode({ signIn }) {
  const { api, companyId } = await found(await build.newPerson(signIn), 'customer', company);
  return api.replaceLinkCode(companyId);
}

/** What people outside any company get, where it is not a refusal: signed out, new, deactivated. */
export const withoutCompany = {
  'GET /health': '200 200 200',
  'POST /auth/google': '401 401 401',
  'GET /auth/me': '401 200 200',
  'POST /auth/sign-out': '401 200 200',
  'POST /companies': '401 200 200',
  'POST /invites/redeem': '401 200 200',
};

export const routeRows = [
  ['GET /health', '200 | 200', () => get('/health')],
  [
    'POST /auth/google',
    '401 | 401',
    ({ own }) => post('/auth/google', { idToken: own.admin.token }),
  ],
  ['GET /auth/me', '200 | 200', () => get('/auth/me')],
  ['POST /auth/sign-out', '200 | 200', () => post('/auth/sign-out')],
  [
    'GET /users/last-sync',
    '200 403 403 200 403 403 | 200 403 403 200 403',
    () => get('/users/last-sync'),
  ],
  ['GET /sync', '200 | 200', () => get('/sync')],
  [
    'POST /changes',
    '200 200 403 403 403 403 | 200 200 403 403 403',
    () => change(build.aResource()),
  ],
  ['POST /changes/batch', '200 | 200', () => post('/changes/batch', { changes: [] })],
  ['POST /companies', '422 | 422', () => post('/companies', company)],
  [
    'PATCH /companies/:id',
    '200 403 403 403 403 403 | 404 404 404 403 403 | 404',
    ({ own }) => patch(own.admin.companyId),
  ],
  [
    'PATCH /companies/:id',
    '403 403 403 200 403 403 | 403 403 403 404 404 | 404',
    ({ own }) => patch(own.buyer.companyId),
  ],
  [
    'POST /companies/:id/leave',
    '422 422 422 404 404 422 | 404',
    ({ own }) => post(`/companies/${own.admin.companyId}/leave`),
  ],
  [
    'POST /companies/:id/link-code',
    '403 403 403 200 200 403 | 403 403 403 404 404 | 404',
    ({ own }) => post(`/companies/${own.buyer.companyId}/link-code`),
  ],
  [
    'POST /customer-links',
    '200 403 403 403 403 403 | 200 403 403 403 403',
    async (world) => post('/customer-links', await newLinkCode(world)),
  ],
  [
    'POST /customers',
    '200 403 403 403 403 403 | 200 403 403 403 403',
    () => post('/customers', company),
  ],
  [
    'POST /invites',
    '200 403 403 200 403 403 | 200 403 403 200 403',
    () => post('/invites', { role: 'admin' }),
  ],
  [
    'POST /invites',
    '403 | 403 403 403 404 403 | 404 403 403 404 403',
    ({ own }) => post('/invites', { role: 'admin', customerId: own.buyer.companyId }),
  ],
  [
    'POST /invites/redeem',
    '422 | 422',
    async (world) => post('/invites/redeem', await newInvite(world)),
  ],
  [
    'POST /orders/:id/send',
    '404 404 404 200 200 404 | 404',
    onJob('draft', ({ orderId, blockIds }) => post(`/orders/${orderId}/send`, { blockIds })),
  ],
  [
    'POST /orders/:id/accept',
    '200 200 403 403 403 404 | 404',
    onJob('assigned', ({ orderId }) => post(`/orders/${orderId}/accept`)),
  ],
  [
    'POST /orders/:id/reject',
    '200 200 403 403 403 404 | 404',
    onJob('assigned', ({ orderId }) => post(`/orders/${orderId}/reject`, { reason: 'Too far' })),
  ],
  [
    'POST /assessments',
    '200 200 200 403 403 404 | 404',
    async ({ own }) =>
      post('/assessments', build.anAssessment(await setUpAssessableJob(own)).payload),
  ],
  [
    'POST /photos',
    '403 403 200 403 403 404 | 404',
    async (world) => photoUpload(await newPhoto(world), await picture().jpeg().toBuffer()),
  ],
  [
    'GET /photos/:id',
    '200 200 200 200 200 404 | 404',
    ({ job }) => get(`/photos/${job.photoId}?size=full`),
  ],
  [
    'GET /photos/:id',
    '200 200 200 404 404 404 | 404',
    ({ job }) => get(`/photos/${job.crewPhotoId}?size=thumbnail`),
  ],
  [
    'GET /photos/:id',
    '404 404 404 200 200 404 | 404',
    ({ job }) => get(`/photos/${job.buyerPhotoId}`),
  ],
  // An empty file is refused only after the caller has been let in.
  [
    'POST /imports/boundaries',
    '422 422 403 422 422 403 | 422 422 403 422 422',
    () => upload('/imports/boundaries', 'a.zip', ''),
  ],
  [
    'POST /imports/production',
    '422 422 422 403 403 403 | 422 422 422 403 403',
    () => upload('/imports/production', 'a.hpr', ''),
  ],
  [
    'GET /reports/blocks/:id',
    '200 200 200 200 200 404 | 404',
    ({ job }) => get(`/reports/blocks/${job.blockId}?timeZone=UTC`),
  ],
  [
    'GET /reports/orders/:id',
    '200 200 200 200 200 404 | 404',
    ({ job }) => get(`/reports/orders/${job.orderId}`),
  ],
  ['GET /reports/work-logs', '200 | 200', () => get(`/reports/work-logs?${period}`)],
  ['GET /reports/quality', '200 | 200', () => get(`/reports/quality?${period}`)],
  ['GET /reports/geojson', '200 | 200', () => get('/reports/geojson')],
];
