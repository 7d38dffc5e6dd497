import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { memo } from '../memo';
import { connectionSettings, plainQuery, type Database } from './connection';

const CHANNEL = 'space_changed';
const RECONNECT_MS = 1000;
const EVERY_SPACE = '*';
const NOTIFY = `select pg_notify('${CHANNEL}', space_id) from unnest($1::text[]) space_id`;
/** The changes that come this soon after an announcement share the next one. */
const ANNOUNCE_EVERY_MS = 50;

/**
 * Having woken a space's devices, the server gathers its further news for a while. A quiet
 * company hears at once, and a busy one does not cost a reply for each change and each device.
 */
const gatheringMs = (devices: number) => Math.min(1400, 140 * devices);

/** Resolves when a caller has waited long enough, or is gone. */
export type Patience = Promise<'waited' | 'gone'>;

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

/** Gives nothing when one of the topics is woken first. */
async function waitOn(topics: Topic[], patience: Patience) {
  let answer: (() => void) | undefined;
  const end = await new Promise<Awaited<Patience> | void>((resolve) => {
    answer = resolve;
    for (const { waiting } of topics) waiting.add(answer);
    void patience.then(resolve);
  });
  if (answer) for (const { waiting } of topics) waiting.delete(answer);
  return end;
}

/** Tells every server on the database when a space has changed. */
export class LiveUpdates {
  private readonly topics = new Map<string, Topic>();
  private readonly unannounced = new Set<string>();
  private announcing?: Promise<void>;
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
    this.unannounced.add(spaceId);
    this.announcing ??= this.announceAll();
  }

  /** For news that a device has not had yet. It goes out with any that is being gathered. */
  joinGathering(spaceIds: string[]) {
    const busy = spaceIds.map((id) => this.topic(id)).find(({ gathering }) => gathering);
    if (busy) hear(busy);
    return busy !== undefined;
  }

  /** Resolves once one of the spaces may have changed since `readAt`, or else as `patience` does. */
  async nextChange(spaceIds: string[], readAt: number, patience: Patience) {
    const topics = [EVERY_SPACE, ...spaceIds].map((id) => this.topic(id));
    if (!this.closed && topics.every(({ wokenAt }) => wokenAt < readAt)) {
      const end = await waitOn(topics, patience);
      if (end) return end;
    }
    return this.closed ? 'waited' : 'news';
  }

  async close() {
    this.closed = true;
    clearTimeout(this.reconnect);
    wake(this.topic(EVERY_SPACE));
    await this.client?.end();
  }

  /** Await it before ending the pool, or other servers miss this one's last changes. */
  async allAnnounced() {
    await this.announcing;
  }

  private async announceAll() {
    while (this.unannounced.size > 0) {
      const values = [[...this.unannounced]];
      this.unannounced.clear();
      await plainQuery(this.db, { name: 'notify', text: NOTIFY, values }).catch(this.onError);
      await sleep(ANNOUNCE_EVERY_MS);
    }
    this.announcing = undefined;
  }

  private topic(id: string) {
    return memo(this.topics, id, (): Topic => ({ waiting: new Set(), wokenAt: 0 }));
  }
}
