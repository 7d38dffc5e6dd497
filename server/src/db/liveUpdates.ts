import pg from 'pg';
import { memo } from '../memo';
import { connectionSettings, plainQuery, type Database } from './connection';

const CHANNEL = 'space_changed';
const RECONNECT_MS = 1000;
const EVERY_SPACE = '*';
const notify = { name: 'notify', text: `select pg_notify('${CHANNEL}', $1)` };

/**
 * Having woken a space's devices, the server gathers its further news for a while. A quiet
 * company hears at once, and a busy one does not cost a reply for each change and each device.
 */
const gatheringMs = (devices: number) => Math.min(1400, 140 * devices);

interface Topic {
  waiting: Set<() => void>;
  /** By `performance.now()`. */
  wokenAt: number;
  gathering?: { hasNews: boolean };
}

function wake(topic: Topic) {
  topic.wokenAt = performance.now();
  for (const answer of topic.waiting) answer();
}

/** Devices that are still busy with the last news are not waiting, so `leastMs` stands for them. */
function hear(topic: Topic, leastMs = 0) {
  if (topic.gathering) {
    topic.gathering.hasNews = true;
    return;
  }
  const gathering = (topic.gathering = { hasNews: false });
  const ms = Math.max(leastMs, gatheringMs(topic.waiting.size));
  setTimeout(() => {
    topic.gathering = undefined;
    if (gathering.hasNews) hear(topic, ms);
  }, ms).unref();
  wake(topic);
}

/** Tells every server on the database when a space has changed. */
export class LiveUpdates {
  private readonly topics = new Map<string, Topic>();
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
    client.on('notification', ({ payload = '' }) => hear(this.topic(payload)));
    client.on('error', this.onError);
    client.on('end', () => {
      if (!this.closed)
        this.reconnect = setTimeout(() => this.listen().catch(this.onError), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Anything may have changed while nobody listened.
    wake(this.topic(EVERY_SPACE));
  }

  /** Call after the commit: a NOTIFY inside it would put all companies' commits in one line. */
  announce(spaceId: string) {
    plainQuery(this.db, notify, [spaceId]).catch(this.onError);
  }

  /** For news that a device has not had yet. It goes out with any that is being gathered. */
  joinGathering(spaceIds: string[]) {
    const busy = spaceIds.map((id) => this.topic(id)).find(({ gathering }) => gathering);
    if (busy) hear(busy);
    return busy !== undefined;
  }

  /** Resolves once one of the spaces may have changed since `readAt`, or when `signal` aborts. */
  nextChange(spaceIds: string[], readAt: number, signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      const topics = [EVERY_SPACE, ...spaceIds].map((id) => this.topic(id));
      const answer = () => {
        for (const { waiting } of topics) waiting.delete(answer);
        resolve();
      };
      for (const { waiting } of topics) waiting.add(answer);
      signal.addEventListener('abort', answer);
      const wasMissed = topics.some(({ wokenAt }) => wokenAt >= readAt);
      if (wasMissed || this.closed || signal.aborted) answer();
    });
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnect);
    wake(this.topic(EVERY_SPACE));
    await this.client?.end();
  }

  private topic(id: string) {
    return memo(this.topics, id, (): Topic => ({ waiting: new Set(), wokenAt: 0 }));
  }
}
