// The server's behaviour on the domain's rules, with no database or network.
import { randomBytes, randomUUID } from 'node:crypto';
import * as domain from '@standmark/domain';
import { FakeSpace } from './fakeSpace';

const { refusal, fieldRefusal } = domain;
const newCode = () => domain.codeFromBytes(randomBytes(domain.CODE_LENGTH));

export function createFakeServer(clock) {
  const spaces = new Map();
  const people = new Map();
  const sessions = new Map();
  const pictures = new Map();
  const lastSyncs = new Map();
  const now = () => clock().toISOString();
  const spaceIdWith = (entity, field, value) =>
    [...spaces].find(([, { records }]) => records.where(entity, field, value).length > 0)?.[0];
  const accountOf = (person) =>
    spaces.get(spaceIdWith('user', 'id', person.id))?.records.get('user', person.id) ?? person;
  const spacesOf = ({ companyId }) =>
    [...spaces]
      .filter(([id, { records }]) => id === companyId || domain.linkBetween(records, id, companyId))
      .map(([id]) => id);

  /** Keeps what `work` writes to the spaces that it opens, unless it throws. */
  function transact(work) {
    const drafts = new Map();
    const result = work((id) => {
      if (!spaces.has(id)) spaces.set(id, new FakeSpace());
      if (!drafts.has(id)) drafts.set(id, new domain.Overlay(spaces.get(id).records));
      return drafts.get(id);
    });
    for (const [id, draft] of drafts) spaces.get(id).commit(draft.writes());
    return result;
  }

  function spaceIdOf(actor, ref) {
    const others = spacesOf(actor).filter((id) => id !== actor.companyId);
    const holds = (id) =>
      ref.entity === 'company'
        ? id === ref.id
        : spaces.get(id).feed.get(domain.keyOf(ref))?.ever.customerId === actor.companyId;
    return (ref && others.find(holds)) ?? actor.companyId;
  }

  function callsFor(token) {
    const session = sessions.get(token);
    if (!session || session.wasDeactivated) throw refusal(session ? 'deactivated' : 'signed_out');
    const account = () => accountOf(session.person);
    function actor() {
      const user = account();
      if (!domain.isActiveMember(user))
        throw refusal(user.companyId ? 'deactivated' : 'no_company');
      return domain.actorOf(
        user,
        spaces.get(user.companyId).records.get('company', user.companyId),
      );
    }
    const situation = () => ({
      actor: actor(),
      now: now(),
      madeAt: now(),
      today: now().slice(0, 10),
      newId: () => randomUUID(),
    });
    const run = (rule, spaceId = actor().companyId) =>
      transact((open) =>
        domain.replyFor(open(spaceId), actor(), rule({ ...situation(), records: open(spaceId) })),
      );
    const moving = (join) =>
      transact((open) => {
        const before = account();
        if (before.status === 'deactivated') open(before.companyId).remove('user', before.id);
        return join(open, before);
      });

    function pushOne(sent) {
      const { data: change, error } = domain.changeSchema.safeParse(sent);
      if (error) return { id: sent.id, status: 422, body: domain.invalidInput(error).body };
      const context = situation();
      const space = spaces.get(spaceIdOf(context.actor, domain.anchorOf(change)));
      const receipt = `${context.actor.id}:${change.id}`;
      if (!space.receipts.has(receipt)) {
        const outcome = domain.applyChange(
          space.records,
          { ...context, orderNumber: space.nextOrderNumber },
          change,
        );
        if (outcome.refusal)
          return { id: change.id, status: outcome.refusal.status, body: outcome.refusal.body };
        space.commit(outcome.writes);
        space.receipts.set(receipt, outcome.subject);
        for (const other of sessions.values())
          other.wasDeactivated ||=
            change.entity === 'user' &&
            other.person.id === change.payload.id &&
            change.payload.status === 'deactivated';
      }
      return {
        id: change.id,
        status: 200,
        body: domain.replyFor(space.records, context.actor, space.receipts.get(receipt)),
      };
    }

    return {
      me: account,
      signOut: () => sessions.delete(token),
      createCompany: (input) =>
        moving((open, founder) => {
          const company = {
            ...domain.parseOrRefuse(domain.newCompany, input),
            id: randomUUID(),
            createdAt: now(),
            linkCode: newCode(),
          };
          domain.foundCompany(open(company.id), founder, company);
          return open(company.id).get('company', company.id);
        }),
      redeemInvite(typed) {
        const { code } = domain.parseOrRefuse(domain.inviteCodeFields, { code: typed });
        const issuer = spaceIdWith('invite', 'code', code);
        if (!issuer) throw fieldRefusal('code', 'invite_not_valid');
        moving((open, person) => {
          const handedOver = domain.redeemInvite(open(issuer), person, code, now());
          if (handedOver)
            domain.foundCompany(open(handedOver.id), person, {
              ...handedOver,
              linkCode: newCode(),
            });
        });
        return account();
      },
      leaveCompany() {
        transact((open) =>
          spacesOf(actor()).forEach((id) => domain.dissolveCompany(open(id), actor().companyId)),
        );
        return account();
      },
      createInvite: (input) =>
        run((context) =>
          domain.issueInvite(context, domain.parseOrRefuse(domain.newInvite, input), newCode()),
        ),
      replaceLinkCode: (companyId) =>
        run((context) => domain.replaceLinkCode(context, companyId, newCode())),
      addCustomer: (input) =>
        run((context) =>
          domain.addManagedCustomer(
            context,
            randomUUID(),
            domain.parseOrRefuse(domain.managedCustomerFields, input),
          ),
        ),
      linkCustomer(typed) {
        if (!domain.mayLinkCustomers(actor())) throw refusal('forbidden');
        const id = spaceIdWith(
          'company',
          'linkCode',
          domain.parseOrRefuse(domain.linkCodeFields, { linkCode: typed }).linkCode,
        );
        if (!id) throw fieldRefusal('linkCode', 'link_code_not_valid');
        return run((context) =>
          domain.linkCustomer(context, spaces.get(id).records.get('company', id)),
        );
      },
      lastSyncs() {
        if (!domain.isAdmin(actor())) throw refusal('forbidden');
        return Object.fromEntries(
          [...lastSyncs].filter(([id]) => spaceIdWith('user', 'id', id) === actor().companyId),
        );
      },
      push: (changes) => ({ body: changes.map(pushOne), tags: {} }),
      pull({ since }) {
        const scope = domain.scopeOf(actor());
        const cursor = since ? JSON.parse(since) : { scope, positions: {} };
        const page = {
          records: {},
          removed: {},
          more: false,
          reset: cursor.scope !== scope,
          progress: 1,
        };
        const positions = {};
        for (const id of spacesOf(actor())) {
          spaces.get(id).addNewsTo(page, actor(), page.reset ? 0 : cursor.positions[id]);
          positions[id] = spaces.get(id).version;
        }
        lastSyncs.set(actor().id, now());
        return { body: { ...page, cursor: JSON.stringify({ scope, positions }) }, tags: {} };
      },
      uploadPhoto(id, bytes) {
        const body = run(
          (context) => domain.markPhotoUploaded(context, id, id),
          spaceIdOf(actor(), { entity: 'photo', id }),
        );
        if (!pictures.has(id)) pictures.set(id, bytes);
        return { body, tags: {} };
      },
      downloadPhoto(id) {
        const ref = { entity: 'photo', id };
        if (!domain.viewOf(spaces.get(spaceIdOf(actor(), ref)).records, actor(), ref)?.remoteKey)
          throw refusal('not_found');
        return pictures.get(id);
      },
    };
  }

  function signIn({ subject, name }) {
    if (!people.has(subject))
      people.set(subject, {
        id: randomUUID(),
        authSubject: subject,
        name,
        companyId: null,
        role: null,
        status: 'active',
      });
    const token = randomUUID();
    sessions.set(token, { person: people.get(subject) });
    return { token, user: accountOf(people.get(subject)) };
  }

  return { signIn, callsFor };
}
