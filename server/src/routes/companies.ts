import { randomUUID } from 'node:crypto';
import * as domain from '@standmark/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { actorIn, withTags, type Api } from '../http/api';
import { addressOf } from '../http/rates';
import type { Runtime } from '../runtime';
import { newCode } from '../services/codes';
import {
  createCompany,
  joinCompany,
  leaveCompany,
  linkCustomer,
  runInOwnSpace,
} from '../services/membership';
import { transact } from '../sync/transaction';

const { company, customerLink, invite } = domain.recordSchemas;
const calls = {
  found: {
    summary: 'Create a company and become its admin',
    body: domain.newCompany,
    reply: company,
  },
  leave: {
    summary: 'Leave a company with no orders, as its sole member',
    params: domain.byId,
    reply: domain.account,
  },
  linkCode: { summary: 'Replace a customer’s link code', params: domain.byId, reply: company },
  link: {
    summary: 'Link a customer by its code',
    body: domain.linkCodeFields,
    reply: customerLink,
  },
  addCustomer: {
    summary: 'Add a customer that has no account',
    body: domain.managedCustomerFields,
    reply: company,
  },
  invite: { summary: 'Make an invite code', body: domain.newInvite, reply: invite },
  redeem: {
    summary: 'Join a company with an invite code',
    body: domain.inviteCodeFields,
    reply: domain.account,
  },
};

/** The calls that need a connection: founding, joining, inviting and linking. */
export function companyRoutes(api: Api, runtime: Runtime) {
  async function run(
    request: FastifyRequest,
    reply: FastifyReply,
    rule: (context: domain.Context) => domain.Ref,
  ) {
    const actor = actorIn(request);
    return withTags(
      reply,
      await transact(runtime, (transaction) => runInOwnSpace(transaction, actor, rule)),
    );
  }

  api.post('/companies', { schema: calls.found }, async ({ person, body }, reply) =>
    withTags(reply, await createCompany(runtime, person.account.id, body)),
  );

  api.post('/companies/:id/leave', { schema: calls.leave }, (request) => {
    const actor = actorIn(request);
    if (request.params.id !== actor.companyId) throw domain.refusal('not_found');
    return leaveCompany(runtime, actor);
  });

  api.post('/companies/:id/link-code', { schema: calls.linkCode }, (request, reply) =>
    run(request, reply, (context) => domain.replaceLinkCode(context, request.params.id, newCode())),
  );

  api.post('/customer-links', { schema: calls.link }, async (request, reply) => {
    const typed = { code: request.body.linkCode, address: addressOf(request) };
    return withTags(reply, await linkCustomer(runtime, actorIn(request), typed));
  });

  api.post('/customers', { schema: calls.addCustomer }, (request, reply) => {
    const id = randomUUID();
    return run(request, reply, (context) => domain.addManagedCustomer(context, id, request.body));
  });

  api.post('/invites', { schema: calls.invite }, (request, reply) =>
    run(request, reply, (context) => domain.issueInvite(context, request.body, newCode())),
  );

  api.post('/invites/redeem', { schema: calls.redeem }, async (request, reply) => {
    const typed = { code: request.body.code, address: addressOf(request) };
    return withTags(reply, await joinCompany(runtime, request.person.account.id, typed));
  });
}
