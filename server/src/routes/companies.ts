import { randomUUID } from 'node:crypto';
import * as domain from '@standmark/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { actorIn, withTags, type Api } from '../http/api';
import type { Runtime } from '../runtime';
import {
  createCompany,
  joinCompany,
  leaveCompany,
  linkCustomer,
  newCode,
  runInOwnSpace,
} from '../services/membership';
import { transact } from '../sync/transaction';

/** The calls that need a connection: founding, joining, inviting and linking. */
export function companyRoutes(api: Api, runtime: Runtime) {
  async function run(
    request: FastifyRequest,
    reply: FastifyReply,
    rule: (context: domain.Context) => domain.Ref,
  ) {
    return withTags(
      reply,
      await transact(runtime, (transaction) => runInOwnSpace(transaction, actorIn(request), rule)),
    );
  }

  api.post('/companies', { schema: { body: domain.newCompany } }, async ({ person, body }, reply) =>
    withTags(reply, await createCompany(runtime, person.account.id, body)),
  );

  api.post('/companies/:id/leave', { schema: { params: domain.byId } }, (request) => {
    const actor = actorIn(request);
    if (request.params.id !== actor.companyId) throw domain.refusal('not_found');
    return leaveCompany(runtime, actor);
  });

  api.post('/companies/:id/link-code', { schema: { params: domain.byId } }, (request, reply) =>
    run(request, reply, (context) => domain.replaceLinkCode(context, request.params.id, newCode())),
  );

  api.post('/customer-links', { schema: { body: domain.linkCodeFields } }, async (request, reply) =>
    withTags(reply, await linkCustomer(runtime, actorIn(request), request.body.linkCode)),
  );

  api.post('/customers', { schema: { body: domain.managedCustomerFields } }, (request, reply) => {
    const id = randomUUID();
    return run(request, reply, (context) => domain.addManagedCustomer(context, id, request.body));
  });

  api.post('/invites', { schema: { body: domain.newInvite } }, (request, reply) =>
    run(request, reply, (context) => domain.issueInvite(context, request.body, newCode())),
  );

  api.post(
    '/invites/redeem',
    { schema: { body: domain.inviteCodeFields } },
    async ({ person, body }, reply) =>
      withTags(reply, await joinCompany(runtime, person.account.id, body.code)),
  );
}
