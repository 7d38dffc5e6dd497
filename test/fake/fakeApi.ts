import { refusal } from '@standmark/domain';
import { Unreachable } from '@services/http';
import { memberOf } from '../../dev/demo/member';
import { createFakeServer } from './fakeServer';

const plainCalls = [
  'me',
  'signOut',
  'createCompany',
  'leaveCompany',
  'createInvite',
  'redeemInvite',
  'replaceLinkCode',
  'linkCustomer',
  'addCustomer',
  'lastSyncs',
];
const overTheWire = (value) => JSON.parse(JSON.stringify(value));

export const fakeIdToken = (login) => JSON.stringify(login);

/**
 * The app's `Api`, in memory. Its `switches`: `delayMs` slows every call, `offline` fails every
 * call, `status: 401` refuses every call, and `status: 409` or `422` refuses every change.
 */
export function createFakeApi({ clock = () => new Date() } = {}) {
  const server = createFakeServer(clock);
  const switches = { delayMs: 0, offline: false, status: undefined };
  const waiting = new Set<() => void>();

  async function answer(call) {
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    if (switches.offline) throw new Unreachable('Offline');
    if (switches.status === 401) throw refusal('signed_out');
    return overTheWire(call());
  }

  async function write(call) {
    const result = await answer(call);
    waiting.forEach((wake) => wake());
    waiting.clear();
    return result;
  }

  function withToken(token) {
    const calls = () => server.callsFor(token);
    return {
      ...Object.fromEntries(
        plainCalls.map((name) => [
          name,
          (...input) => write(() => calls()[name](...overTheWire(input))),
        ]),
      ),
      push: (changes) =>
        write(() => {
          if (!switches.status) return calls().push(overTheWire(changes));
          const { status, body } = refusal(switches.status === 409 ? 'conflict' : 'invalid');
          return { body: changes.map(({ id }) => ({ id, status, body })), tags: {} };
        }),
      async pull({ since, wait, signal }) {
        const news =
          wait &&
          new Promise<void>((wake) => {
            waiting.add(wake);
            signal?.addEventListener('abort', wake);
          });
        const page = await answer(() => calls().pull({ since }));
        if (!news || page.body.cursor !== since) return page;
        await news;
        return answer(() => calls().pull({ since }));
      },
      async uploadPhoto(id, file) {
        const bytes = [...new Uint8Array(await file.arrayBuffer())];
        return write(() => calls().uploadPhoto(id, bytes));
      },
      downloadPhoto: async (id) => Uint8Array.from(await answer(() => calls().downloadPhoto(id))),
    };
  }

  const api = { withToken, signIn: (idToken) => answer(() => server.signIn(JSON.parse(idToken))) };
  return {
    api,
    switches,
    signIn: async (login) => memberOf(api, await api.signIn(fakeIdToken(login))),
  };
}
