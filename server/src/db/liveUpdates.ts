import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { connectionSettings, type Database } from './connection';

const CHANNEL = 'space_changed';
const RECONNECT_MS = 1000;
const EVERY_SPACE = '*';

/** Tells every server on the database when a space has changed. */
export class LiveUpdates {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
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
    client.on('notification', ({ payload = '' }) => this.listeners.emit(payload));
    client.on('error', this.onError);
    client.on('end', () => {
      if (!this.closed)
        this.reconnect = setTimeout(() => this.listen().catch(this.onError), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Anything may have changed while nobody listened.
    this.listeners.emit(EVERY_SPACE);
  }

  /** Call after the commit: a NOTIFY inside it would put all companies' commits in one line. */
  announce(spaceId: string) {
    this.db.execute(sql`select pg_notify(${CHANNEL}, ${spaceId})`).catch(this.onError);
  }

  /** Resolves when one of the spaces may have changed, or when `signal` aborts. */
  nextChange(spaceIds: string[], signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      const topics = [EVERY_SPACE, ...spaceIds];
      const wake = () => {
        for (const topic of topics) this.listeners.off(topic, wake);
        resolve();
      };
      for (const topic of topics) this.listeners.on(topic, wake);
      signal.addEventListener('abort', wake);
      if (this.closed || signal.aborted) wake();
    });
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnect);
    this.listeners.emit(EVERY_SPACE);
    await this.client?.end();
  }
}
