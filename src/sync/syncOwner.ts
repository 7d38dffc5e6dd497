import { Refusal } from '@standmark/domain';
import { StorageFailure } from '@repositories/jsonStorage';
import type { PendingChange } from '@repositories/outbox';
import type { SessionApi } from '@services/api';
import type { DeviceSignals } from '@services/device';
import { Exchange } from './exchange';
import { backoffMs, Lane, LONGEST_WAIT_MS } from './lane';
import { readyToSend } from './pushChanges';
import { awaitsOthers, awaitsUpload } from './queue';
import type { Replica } from './replica';
import { ServerLink } from './serverLink';
import { uploadPhotos } from './uploadPhotos';

const LAST_SYNC_KEY = 'lastSyncAt';

export interface SyncStatus {
  isSyncing: boolean;
  lastSyncAt?: string;
  /** What stands in the way: the device's link, the server, or the device's storage. */
  obstacle?: 'offline' | 'server' | 'storage';
}

export interface SyncEvents {
  onStatus(status: SyncStatus): void;
  onRefused(entry: PendingChange): void;
  onSignedOut(reason: Refusal): void;
}

const isShutOut = (error: unknown): error is Refusal =>
  error instanceof Refusal && (error.status === 401 || error.body.code === 'no_company');

/**
 * Decides when to sync: on sign-in, a write, a reconnect, a return to the foreground, a timer,
 * news from the server and "Sync now". Nothing else starts a cycle.
 */
export class SyncOwner {
  private readonly link: ServerLink;
  private readonly exchange: Exchange;
  private status: SyncStatus;
  private listening?: AbortController;
  private brokenWaits = 0;
  private subscriptions: (() => void)[] = [];
  private isOnline = true;
  private isInForeground = true;

  private readonly records: Lane = new Lane({
    task: () => this.cycle(),
    onIdle: () => this.afterCycles(),
    isDue: () => this.isAwake,
  });

  private readonly photos: Lane = new Lane({
    task: async () => {
      if (await uploadPhotos(this.link)) void this.syncNow();
    },
    onIdle: () => this.reportOutcome(this.records.error ?? this.photos.error),
    // While cycles fail, the first one that succeeds starts the photos again.
    isDue: () => !this.records.error,
  });

  constructor(
    private readonly replica: Replica,
    api: SessionApi,
    private readonly signals: DeviceSignals,
    private events: SyncEvents | undefined,
  ) {
    this.link = new ServerLink(replica, api, (entry) => this.events?.onRefused(entry));
    this.exchange = new Exchange(this.link);
    this.status = { isSyncing: false, lastSyncAt: replica.kept.get(LAST_SYNC_KEY) };
  }

  start() {
    this.subscriptions = [
      // "Offline" can be wrong, so it never stops an attempt. It only names the obstacle.
      this.signals.onConnectivity((isOnline) => {
        if (isOnline === this.isOnline) return;
        this.isOnline = isOnline;
        if (this.isAwake) void this.syncNow();
      }),
      this.signals.onForeground((isInForeground) => {
        if (isInForeground === this.isInForeground) return;
        this.isInForeground = isInForeground;
        if (isInForeground) void this.syncNow();
        else this.listening?.abort();
      }),
    ];
    void this.syncNow();
  }

  stop() {
    this.events = undefined;
    this.link.close();
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.listening?.abort();
    this.records.stop();
    this.photos.stop();
  }

  /** Runs a cycle, after the one under way. It never rejects: the status tells how it went. */
  syncNow() {
    return this.records.run();
  }

  /** In the background, only work that can be delivered is worth the battery. */
  private get isAwake() {
    const { entries } = this.replica.outbox;
    return (
      this.isInForeground || entries.some(awaitsUpload) || !readyToSend(entries).every(awaitsOthers)
    );
  }

  private async cycle() {
    this.listening?.abort();
    this.report({ isSyncing: true });
    await this.exchange.cycle();
    await this.noteSync();
  }

  private afterCycles() {
    this.reportOutcome(this.records.error, { isSyncing: false });
    if (this.records.error) return;
    this.records.runAfter(LONGEST_WAIT_MS);
    void this.photos.run();
    if (this.isInForeground) void this.listen();
  }

  private async listen() {
    const { signal } = (this.listening = new AbortController());
    try {
      while (!signal.aborted) {
        if (await this.exchange.awaitNews(signal)) void this.syncNow();
        else await this.noteSync();
        this.brokenWaits = 0;
      }
    } catch {
      // Some proxies cut a request that waits. A cycle finds out whether anything is really wrong.
      if (!signal.aborted) this.records.runAfter(backoffMs(++this.brokenWaits));
    }
  }

  private noteSync() {
    this.link.checkOpen();
    const lastSyncAt = this.replica.services.clock().toISOString();
    this.report({ lastSyncAt });
    return this.replica.kept.set(LAST_SYNC_KEY, lastSyncAt);
  }

  private reportOutcome(error: unknown, changes: Partial<SyncStatus> = {}) {
    const link = this.isOnline ? 'server' : 'offline';
    const cause = error instanceof StorageFailure ? 'storage' : link;
    this.report({ ...changes, obstacle: error ? cause : undefined });
    if (isShutOut(error)) this.events?.onSignedOut(error);
  }

  private report(changes: Partial<SyncStatus>) {
    this.status = { ...this.status, ...changes };
    this.events?.onStatus(this.status);
  }
}
