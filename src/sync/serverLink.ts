import {
  formatTags,
  newestTags,
  Refusal,
  refusal,
  type CommitTags,
  type Tagged,
} from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import type { SessionApi } from '@services/api';
import { attempted, isRefused, requeuedAfterRestore, type Entries } from './queue';
import type { Replica } from './replica';

interface Call<Body> {
  request(api: SessionApi, seen: CommitTags): Promise<Tagged<Body>>;
  /** The entries whose attempt it is. */
  concerns?(entry: PendingChange): boolean;
  /** What the reply makes of them. */
  onReply?(entries: Entries, body: Body): PendingChange[];
}

const isRestore = (error: unknown) => error instanceof Refusal && error.body.code === 'restored';

/** The server was reached, and failed at this one request. Others may still succeed. */
export const isServerFault = (error: unknown) => error instanceof Refusal && error.status === 500;

/** True when a restore cut `work` short. Recent changes are then back in the queue. */
export const metRestore = (work: Promise<unknown>) =>
  work.then(
    () => false,
    (error: unknown) => isRestore(error) || Promise.reject(error),
  );

/** Every sync request passes here, to carry the commits seen and to notice a restored server. */
export class ServerLink {
  private isClosed = false;

  constructor(
    readonly replica: Replica,
    private readonly api: SessionApi,
    private readonly onRefused: (entry: PendingChange) => void,
  ) {}

  /** After signing out nothing more is sent, and a late page cannot refill the cache. */
  close() {
    this.isClosed = true;
  }

  checkOpen() {
    if (this.isClosed) throw refusal('signed_out');
  }

  async call<Body>({ request, concerns, onReply }: Call<Body>) {
    const { replica } = this;
    const { outbox } = replica;
    const { restores } = outbox;
    this.checkOpen();
    const { body, tags } = await request(this.api, outbox.tags).catch(async (error: unknown) => {
      await replica.updateOutbox((entries) => {
        if (outbox.restores !== restores) return {};
        if (!isRestore(error))
          return { entries: concerns && entries.filter(concerns).map(attempted) };
        const requeued = requeuedAfterRestore(entries, replica.services.clock());
        return { entries: requeued, tags: {}, restores: restores + 1 };
      });
      throw error;
    });
    let answered: PendingChange[] = [];
    await replica.updateOutbox((entries) => {
      // Another lane or tab has met a restore meanwhile, which may have undone what this reply says.
      if (outbox.restores !== restores) throw refusal('restored');
      answered = onReply?.(entries, body) ?? [];
      const newest = newestTags(outbox.tags, tags);
      const isNews = formatTags(newest) !== formatTags(outbox.tags);
      return { entries: answered, tags: isNews ? newest : undefined };
    });
    this.checkOpen();
    answered.filter(isRefused).forEach((entry) => this.onRefused(entry));
    return body;
  }
}
