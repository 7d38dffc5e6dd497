// Drives the API as one person. The demo and the tests both build their companies with it.
import { randomUUID } from 'node:crypto';
import {
  limits,
  modules,
  RecordSet,
  Refusal,
  entities,
  type ChangeRequest,
  type ChangeResult,
  type CompanyKind,
  type ErrorBody,
  type Module,
  type Role,
} from '@standmark/domain';
import type { Api, Session } from '@services/api';
import { createHttp } from '@services/http';
import { createHttpApi } from '@services/httpApi';
import { fetchIdToken, type Login } from '../logins';

export type DatedChange = ChangeRequest & { id?: string; madeAt?: string };

export function memberOf(server: Api, { token, user }: Session) {
  const api = server.withToken(token);

  async function push(...changes: DatedChange[]) {
    const results: ChangeResult[] = [];
    for (let start = 0; start < changes.length; start += limits.changesPerBatch) {
      const batch = changes
        .slice(start, start + limits.changesPerBatch)
        .map((change) => ({ id: randomUUID(), ...change }));
      results.push(...(await api.push(batch)).body);
    }
    return results;
  }

  return {
    api,
    token,
    id: user.id,
    name: user.name,
    subject: user.authSubject,
    companyId: user.companyId ?? '',
    push,

    /** Like `push`, but the first refusal is thrown. */
    async save(...changes: DatedChange[]) {
      const results = await push(...changes);
      const refused = results.find(({ status }) => status !== 200);
      if (refused) throw new Refusal(refused.status, refused.body as ErrorBody);
      return results.map(({ body }) => body);
    },

    /** All that a new device of theirs would get. */
    async records() {
      const records = new RecordSet();
      for (let since: string | undefined, more = true; more;) {
        const page = (await api.pull({ since })).body;
        for (const entity of entities) {
          for (const record of page.records[entity] ?? []) records.set(entity, record.id, record);
          for (const id of page.removed[entity] ?? []) records.set(entity, id, undefined);
        }
        ({ cursor: since, more } = page);
      }
      return records;
    },
  };
}

export type Member = ReturnType<typeof memberOf>;
export type SignIn = (login: Login) => Promise<Member>;

/** Signs people in at a dev server. It waits longer than the app, since seeding may load the server. */
export function signInOver(apiUrl: string): SignIn {
  const http = createHttp(apiUrl, 120_000);
  const api = createHttpApi(http);
  return async (login) => memberOf(api, await api.signIn(await fetchIdToken(http, login)));
}

export async function found(
  founder: Member,
  kind: CompanyKind,
  fields: { name: string; businessId?: string; modules?: Module[] },
): Promise<Member> {
  const { id } = await founder.api.createCompany({
    kind,
    businessId: '1234567-8',
    country: 'Finland',
    modules: [...modules],
    ...fields,
  });
  return { ...founder, companyId: id };
}

export async function hire(
  admin: Member,
  person: Member,
  role: Role,
  ownModules?: Module[],
): Promise<Member> {
  await person.api.redeemInvite((await admin.api.createInvite({ role, modules: ownModules })).code);
  return { ...person, companyId: admin.companyId };
}

export async function link(contractorAdmin: Member, customer: Member) {
  const { linkCode = '' } = await customer.api.replaceLinkCode(customer.companyId);
  await contractorAdmin.api.linkCustomer(linkCode);
}
