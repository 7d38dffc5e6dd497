// The signed-in member's records and sync status, and the way to change them.
import { create } from 'zustand';
import { Refusal, type ChangeRequest } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import type { LocalView } from '@sync/localView';
import { isPending } from '@sync/queue';
import { notSent } from '@sync/refusals';
import { Replica } from '@sync/replica';
import { SyncOwner, type SyncStatus } from '@sync/syncOwner';
import { addNotice, useNotices } from './notices';
import { services } from './services';

export interface WorkspaceState extends SyncStatus {
  /** True once the first sync has reached its end. */
  isReady: boolean;
  /** How far the current pull has come, from 0 to 1. */
  progress: number;
  revisions: LocalView['revisions'];
  pending: PendingChange[];
  notSent: PendingChange[];
}

const closed: WorkspaceState = {
  isReady: false,
  revisions: {},
  pending: [],
  notSent: [],
  isSyncing: false,
  progress: 0,
};

export const useWorkspace = create(() => closed);

let current: { replica: Replica; owner: SyncOwner; unsubscribe(): void } | undefined;

/** The last one opened stays at hand, for screens that are still on their way out. */
export function replica() {
  if (!current) throw new Error('No workspace has been opened');
  return current.replica;
}

export function closeWorkspace() {
  current?.owner.stop();
  current?.unsubscribe();
  useWorkspace.setState(closed, true);
  useNotices.setState({ problems: [] });
}

export async function openWorkspace(
  token: string,
  userId: string,
  companyId: string,
  onSignedOut: (reason: Refusal) => void,
) {
  const opened = new Replica(services(), userId, companyId);
  await opened.open();
  const publish = () => {
    const { cache, outbox, view } = opened;
    useWorkspace.setState({
      isReady: cache.isComplete && view.actor !== undefined,
      progress: cache.progress,
      revisions: view.revisions,
      pending: outbox.entries.filter(isPending),
      notSent: notSent(outbox.entries),
    });
  };
  const owner = new SyncOwner(opened, services().api.withToken(token), services().signals, {
    onStatus: (status) => useWorkspace.setState(status),
    onRefused: ({ refusal }) => refusal && addNotice(new Refusal(refusal.status, refusal)),
    onSignedOut,
  });
  current = { replica: opened, owner, unsubscribe: opened.subscribe(publish) };
  publish();
  owner.start();
}

export const syncNow = async () => current?.owner.syncNow();

/**
 * The one way to edit records. It resolves once the changes are durable on this device, and rejects
 * with the rules' Refusal or a StorageFailure. `replacing` is the id of a change under "Not sent".
 */
export async function save(requests: ChangeRequest | ChangeRequest[], replacing?: string) {
  await replica().submit([requests].flat(), replacing);
  void syncNow();
}

export async function resend(changeId: string) {
  await replica().resend(changeId);
  void syncNow();
}

export const discard = (changeId: string) => replica().discard(changeId);

export const refusedChange = (changeId: string | undefined) =>
  useWorkspace.getState().notSent.find(({ change }) => change.id === changeId)?.change;
