import { Refusal } from '@standmark/domain';
import { StorageFailure } from '@repositories/jsonStorage';
import type { PendingChange } from '@repositories/outbox';
import type { SessionApi } from '@services/api';
import type { DeviceSignals } from '@services/device';
import { Exchange } from './exchange';
import { isPending } from './queue';
import type { Replica } from './replica';

const FIRST_RETRY_MS = 1000;
/** Also the pace of the timer while all is well. */
const LONGEST_WAIT_MS = 60_000;
const LAST_SYNC_KEY = 'lastSyncAt';

export interface SyncStatus {
  isSyncing: boolean;
  /** How far the current pull has come, from 0 to 1. */
  progress: number;
  lastSyncAt?: string;
  /** What stands in the way: the device's link, the server, or the device's storage. */
  obstacle?: 'offline' | 'server' | 'storage';
}

export interface SyncEvents {
  onStatus(status: SyncStatus): void;
  onRefused(entry: PendingChange): void;
  onSignedOut(reason: Refusal): void;
}

/** The jitter keeps a fleet from returning all at once after an outage. */
const backoffMs = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/**
 * Decides when to sync: on sign-in, a write, a reconnect, a return to the foreground, a timer,
 * news from the server and "Sync now". Nothing else starts a cycle.
 */
export class SyncOwner {
  private readonly exchange: Exchange;
  private status: SyncStatus;
  private running?: Promise<void>;
  private listening?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;
  private subscriptions: (() => void)[] = [];
  private failures = { records: 0, photos: 0 };
  private isWanted = false;
  private isUploading = false;
  private isOnline = true;
  private isInForeground = true;
  private isStopped = false;

  constructor(
    private readonly replica: Replica,
    api: SessionApi,
    private readonly signals: DeviceSignals,
    private readonly events: SyncEvents,
  ) {
    this.exchange = new Exchange(replica, api, {
      onRefused: (entry) => events.onRefused(entry),
      onProgress: (progress) => this.report({ progress }),
    });
    this.status = { isSyncing: false, progress: 0, lastSyncAt: replica.kept.get(LAST_SYNC_KEY) };
  }

  start() {
    this.subscriptions = [
      // "Offline" can be wrong, so it never stops an attempt. It only names the obstacle.
      this.signals.onConnectivity((isOnline) => {
        if (isOnline === this.isOnline) return;
        this.isOnline = isOnline;
        if (!this.isResting) void this.syncNow();
      }),
      this.signals.onForeground((isInForeground) => {
        this.isInForeground = isInForeground;
        if (isInForeground) void this.syncNow();
        else this.listening?.abort();
      }),
    ];
    void this.syncNow();
  }

  stop() {
    this.isStopped = true;
    this.exchange.close();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.listening?.abort();
    clearTimeout(this.timer);
  }

  /** Runs a cycle, after the one under way. It never rejects: the status tells how it went. */
  syncNow() {
    this.isWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  private get isResting() {
    return this.isStopped || (!this.isInForeground && !this.replica.outbox.entries.some(isPending));
  }

  private async runWhileWanted() {
    this.listening?.abort();
    this.report({ isSyncing: true });
    do {
      this.isWanted = false;
      await this.exchange.cycle().then(
        () => this.succeeded(),
        (error: unknown) => this.failed('records', error),
      );
    } while (this.isWanted && !this.isStopped);
    this.running = undefined;
    this.report({ isSyncing: false });
    if (this.failures.records > 0 || this.isStopped) return;
    void this.uploadPhotos();
    if (this.isInForeground) void this.listen();
  }

  private async listen() {
    const { signal } = (this.listening = new AbortController());
    try {
      while (!signal.aborted) {
        if (await this.exchange.awaitNews(signal)) void this.syncNow();
        else this.noteSync();
      }
    } catch (error) {
      if (!signal.aborted) this.failed('records', error);
    }
  }

  private async uploadPhotos() {
    if (this.isUploading) return;
    this.isUploading = true;
    try {
      if (await this.exchange.uploadPhotos()) void this.syncNow();
      this.failures.photos = 0;
    } catch (error) {
      this.failed('photos', error);
    }
    this.isUploading = false;
  }

  private succeeded() {
    this.failures.records = 0;
    this.noteSync();
    this.syncAfter(LONGEST_WAIT_MS);
  }

  private noteSync() {
    const lastSyncAt = this.replica.services.clock().toISOString();
    this.report({ lastSyncAt, obstacle: undefined });
    this.replica.kept
      .set(LAST_SYNC_KEY, lastSyncAt)
      .catch(() => this.report({ obstacle: 'storage' }));
  }

  private failed(lane: 'records' | 'photos', error: unknown) {
    if (this.isStopped) return;
    const isShutOut =
      error instanceof Refusal && (error.status === 401 || error.body.code === 'no_company');
    const link = this.isOnline ? 'server' : 'offline';
    this.report({ obstacle: error instanceof StorageFailure ? 'storage' : link });
    this.syncAfter(backoffMs(++this.failures[lane]));
    if (isShutOut) this.events.onSignedOut(error);
  }

  private syncAfter(delayMs: number) {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.isResting || this.syncNow(), delayMs);
  }

  private report(changes: Partial<SyncStatus>) {
    this.status = { ...this.status, ...changes };
    if (!this.isStopped) this.events.onStatus(this.status);
  }
}
