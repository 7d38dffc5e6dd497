import {
  COMMIT_TAGS_HEADER,
  formatTags,
  parseTags,
  type Change,
  type ChangeResult,
  type CommitTags,
} from '@standmark/domain';
import type { Api, SessionApi } from './api';
import { gzipBody } from './gzipBody';
import { isFinal, TIMEOUT_MS, Unreachable, type Http, type HttpRequest } from './http';

const orderCalls: Record<string, string> = {
  received: 'send',
  planned: 'accept',
  rejected: 'reject',
};

const post = (url: string, data: unknown = {}): HttpRequest => ({ method: 'POST', url, data });

const postGzipped = (url: string, data: unknown): HttpRequest => ({
  ...post(url, gzipBody(JSON.stringify(data))),
  headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
});

/** An order's answer and an assessment have calls of their own. */
function requestFor(change: Change): HttpRequest {
  const { id, entity, op, payload, base, madeAt } = change;
  const headers = { 'idempotency-key': id };
  const orderCall = entity === 'order' && op === 'update' && orderCalls[String(payload.status)];
  if (orderCall) {
    const body = { reason: payload.rejectReason, blockIds: payload.blockIds, madeAt };
    return { ...post(`/orders/${String(payload.id)}/${orderCall}`, body), headers };
  }
  if (entity === 'assessment' && op === 'create')
    return { ...post('/assessments', { ...payload, base, madeAt }), headers };
  return post('/changes', change);
}

// A captive portal answers 200 to anything.
const notFromOurApi = () => new Unreachable('The answer did not come from the API');

async function json<Body>(http: Http, request: HttpRequest) {
  const { data } = await http.call<Body>(request);
  if (typeof data !== 'object') throw notFromOurApi();
  return data;
}

function sessionApi(http: Http, token: string): SessionApi {
  const ask = <Body>(request: HttpRequest) => json<Body>(http, { ...request, token });

  async function tagged<Body>(request: HttpRequest, seen: CommitTags = {}, send = http.call) {
    const response = await send<Body>({
      ...request,
      token,
      headers: { ...request.headers, [COMMIT_TAGS_HEADER]: formatTags(seen) },
    });
    const tags: unknown = response.headers[COMMIT_TAGS_HEADER];
    if (typeof tags !== 'string' || typeof response.data !== 'object') throw notFromOurApi();
    return { body: response.data, tags: parseTags(tags) };
  }

  async function pushOne(change: Change, seen?: CommitTags) {
    try {
      const { body, tags } = await tagged(requestFor(change), seen);
      return { body: [{ id: change.id, status: 200, body }], tags };
    } catch (error) {
      if (!isFinal(error)) throw error;
      return { body: [{ id: change.id, status: error.status, body: error.body }], tags: {} };
    }
  }

  return {
    me: () => ask({ url: '/auth/me' }),
    signOut: () => ask(post('/auth/sign-out')),
    createCompany: (input) => ask(post('/companies', input)),
    leaveCompany: (id) => ask(post(`/companies/${id}/leave`)),
    createInvite: (input) => ask(post('/invites', input)),
    redeemInvite: (code) => ask(post('/invites/redeem', { code })),
    replaceLinkCode: (id) => ask(post(`/companies/${id}/link-code`)),
    linkCustomer: (linkCode) => ask(post('/customer-links', { linkCode })),
    addCustomer: (input) => ask(post('/customers', input)),
    lastSyncs: () => ask({ url: '/users/last-sync' }),

    async push(changes, seen) {
      if (changes[0] && changes.length === 1) return pushOne(changes[0], seen);
      const { body, tags } = await tagged<{ results: ChangeResult[] }>(
        postGzipped('/changes/batch', { changes }),
        seen,
      );
      return { body: body.results, tags };
    },

    pull: ({ signal, ...params }, seen) =>
      tagged(
        {
          url: '/sync',
          params,
          signal,
          ...(params.wait && { timeout: params.wait * 1000 + TIMEOUT_MS }),
        },
        seen,
      ),

    uploadPhoto(id, file, seen) {
      const form = new FormData();
      form.append('id', id);
      form.append('file', file as Blob);
      return tagged(
        { ...post('/photos', form), headers: { 'content-type': 'multipart/form-data' } },
        seen,
        http.transfer,
      );
    },

    async downloadPhoto(id, size) {
      const { data, headers } = await http.transfer<ArrayBuffer>({
        url: `/photos/${id}`,
        params: { size },
        responseType: 'arraybuffer',
        token,
      });
      if (headers['content-type'] !== 'image/jpeg') throw notFromOurApi();
      return new Uint8Array(data);
    },
  };
}

export const createHttpApi = (http: Http): Api => ({
  signIn: (idToken) => json(http, post('/auth/google', { idToken })),
  withToken: (token) => sessionApi(http, token),
});
