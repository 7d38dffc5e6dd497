import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionSettings, plainQuery, type Database } from './connection';

const CHANNEL = 'space_changed';
const RECONNECT_MS = 1000;
const EVERY_SPACE = '*';
const notify = { name: 'notify', text: `select pg_notify('${CHANNEL}', $1)` };

/**
 * Having woken a space's devices, the server gathers its further news for a while. A quiet
 * company hears at once, and a busy one does not cost a reply for each change and each device.
 */
const gatheringMs = (devices: number) => Math.min(1200, 100 * devices);

/** Tells every server on the database when a space has changed. */
export class LiveUpdates {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private readonly wokenAt = new Map<string, number>();
  private readonly gathering = new Map<string, { hasNews: boolean }>();
  private client?: pg.Client;
  private reconnect?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly db: Database,
    private readonly onError: (error: unknown) => void,
  ) {}

  async listen() {
    const client = (this.client = new pg.Client(connectionSettings(this.databaseUrl)));
    client.on('notification', ({ payload = '' }) => this.hear(payload));
    client.on('error', this.onError);
    client.on('end', () => {
      if (!this.closed)
        this.reconnect = setTimeout(() => this.listen().catch(this.onError), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Anything may have changed while nobody listened.
    this.wake(EVERY_SPACE);
  }

  /** Call after the commit: a NOTIFY inside it would put all companies' commits in one line. */
  announce(spaceId: string) {
    plainQuery(this.db, notify, [spaceId]).catch(this.onError);
  }

  /** Whether those who wait for this space are about to be woken. */
  holdsNews(spaceId: string) {
    return this.gathering.get(spaceId)?.hasNews ?? false;
  }

  /** Resolves once one of the spaces may have changed since `readAt`, or when `signal` aborts. */
  nextChange(spaceIds: string[], readAt: number, signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      const topics = [EVERY_SPACE, ...spaceIds];
      const wake = () => {
        for (const topic of topics) this.listeners.off(topic, wake);
        resolve();
      };
      for (const topic of topics) this.listeners.on(topic, wake);
      signal.addEventListener('abort', wake);
      const wasMissed = topics.some((topic) => (this.wokenAt.get(topic) ?? 0) >= readAt);
      if (wasMissed || this.closed || signal.aborted) wake();
    });
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnect);
    this.wake(EVERY_SPACE);
    await this.client?.end();
  }

  private hear(spaceId: string) {
    const isGathering = this.gathering.has(spaceId);
    this.gathering.set(spaceId, { hasNews: isGathering });
    if (isGathering) return;
    const endGathering = () => {
      const hasNews = this.holdsNews(spaceId);
      this.gathering.delete(spaceId);
      if (hasNews) this.hear(spaceId);
    };
    setTimeout(endGathering, gatheringMs(this.listeners.listenerCount(spaceId))).unref();
    this.wake(spaceId);
  }

  private wake(topic: string) {
    this.wokenAt.set(topic, performance.now());
    this.listeners.emit(topic);
  }
}
