import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { Refusal, refusal } from '@standmark/domain';
import {
  forgetLeavers,
  readLeavers,
  readSession,
  writeSession,
} from '@repositories/sessionRepository';
import type { Session, SessionApi } from '@services/api';
import type { Services } from '@services/services';
import { Replica } from '@sync/replica';
import { addNotice } from './notices';
import { provideServices, services } from './services';
import { closeWorkspace, openWorkspace, replica, syncNow } from './workspace';

interface SessionState {
  isLoading: boolean;
  session?: Session;
  /** Why the server ended the last session. */
  endedBy?: Refusal;
}

export const useSession = create<SessionState>(() => ({ isLoading: true }));

/** The company that the session works in. A deactivated user has none. */
export const companyOf = (session?: Session) =>
  (session?.user.status === 'active' && session.user.companyId) || undefined;

const switching = new Mutex();
const sessionStorage = () => services().openStorage('standmark');

async function enter(session: Session | undefined, endedBy?: Refusal) {
  closeWorkspace();
  const companyId = companyOf(session);
  if (session && companyId) {
    const { token, user } = session;
    await clearAfterLeavers();
    await openWorkspace(token, user.id, companyId, (reason) => endSession(token, reason));
  }
  useSession.setState({ isLoading: false, session, endedBy });
}

/** Whoever leaves takes their cache along. Their unsent work stays for their return. */
async function clearAfterLeavers() {
  const leavers = await readLeavers(sessionStorage());
  for (const { userId, companyId } of leavers)
    await new Replica(services(), userId, companyId).clearCache();
  if (leavers.length > 0) await forgetLeavers(sessionStorage());
}

async function replaceSession(session: Session | undefined, endedBy?: Refusal) {
  const previous = await readSession(sessionStorage());
  const companyId = companyOf(previous);
  const leaver = previous && companyId ? { userId: previous.user.id, companyId } : undefined;
  await writeSession(sessionStorage(), session, leaver);
  services().instances.announce();
  await enter(session, endedBy);
  await clearAfterLeavers();
}

const switchTo = (session?: Session) => switching.runExclusive(() => replaceSession(session));

/** A late 401 for an earlier token must not sign out whoever has signed in since. */
function endSession(token: string, reason: Refusal) {
  switching
    .runExclusive(async () => {
      const stored = await readSession(sessionStorage());
      if (stored?.token === token) await replaceSession(undefined, reason);
    })
    .catch(addNotice);
}

/** Follows what another tab has done: signed in or out, saved or synced. */
const followStorage = () =>
  switching.runExclusive(async () => {
    const stored = await readSession(sessionStorage());
    const { session, isLoading } = useSession.getState();
    const isSame =
      !isLoading && stored?.token === session?.token && companyOf(stored) === companyOf(session);
    if (!isSame) await enter(stored);
    else if (companyOf(session)) await replica().open();
  });

let stopFollowing: (() => void) | undefined;

export async function start(given: Services) {
  provideServices(given);
  useSession.setState({ isLoading: true, session: undefined });
  stopFollowing?.();
  stopFollowing = given.instances.onAnnounce(() => void followStorage().catch(addNotice));
  await switching.runExclusive(clearAfterLeavers);
  await followStorage();
}

export async function signIn(idToken: string) {
  await switchTo(await services().api.signIn(idToken));
}

export async function signOut() {
  const { session } = useSession.getState();
  await switchTo(undefined);
  // Without a signal the token is forgotten here, and runs out on the server.
  if (session)
    services()
      .api.withToken(session.token)
      .signOut()
      .catch(() => {});
}

/** A call that needs a connection. A 401 ends the session. */
export async function online<Result>(call: (api: SessionApi, token: string) => Promise<Result>) {
  const token = useSession.getState().session?.token;
  if (!token) throw refusal('signed_out');
  try {
    return await call(services().api.withToken(token), token);
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) endSession(token, error);
    throw error;
  }
}

/** An online call that changes records. It resolves once they have been pulled. */
export async function changeOnline<Result>(call: (api: SessionApi) => Promise<Result>) {
  const result = await online(call);
  await syncNow();
  return result;
}

/** Founds, joins or leaves a company, and carries on as the person that the server then knows. */
export const changeMembership = (call: (api: SessionApi) => Promise<unknown>) =>
  online(async (api, token) => {
    await call(api).catch((error: unknown) => {
      // The first try went through, and only its reply was lost.
      if (!(error instanceof Refusal && error.body.code === 'already_member')) throw error;
    });
    await switchTo({ token, user: await api.me() });
  });

/** Lets in someone who has been reactivated, or has joined on another device, since signing in. */
export const resumeMembership = () =>
  online(async (api, token) => {
    const session = { token, user: await api.me() };
    await switching.runExclusive(async () => {
      const stored = await readSession(sessionStorage());
      const isWaiting = stored?.token === token && !companyOf(stored);
      if (isWaiting && companyOf(session)) await replaceSession(session);
    });
  });
