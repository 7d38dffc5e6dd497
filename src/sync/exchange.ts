import {
  formatTags,
  limits,
  newestTags,
  pageBytes,
  Refusal,
  refusal,
  type SyncPage,
  type Tagged,
} from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import type { SessionApi } from '@services/api';
import { isFinal, TIMEOUT_MS } from '@services/http';
import * as queue from './queue';
import { CACHE_LOCK, photoFileName, type Replica } from './replica';

/** About 10 s at 100 kbit/s. Each failed attempt halves it. */
const BATCH_BYTES = 128_000;
const WAIT_FOR_NEWS_S = 25;

export interface ExchangeEvents {
  onRefused(entry: PendingChange): void;
  onProgress(share: number): void;
}

/** The head of the queue, past what waits for a refused create or was just tried. */
function nextBatch(entries: readonly PendingChange[], tried: Set<string>) {
  const held = queue.heldChanges(entries);
  const ready = entries.filter(
    ({ state, change }) => state === 'queued' && !held.has(change.id) && !tried.has(change.id),
  );
  let room = BATCH_BYTES / 2 ** Math.min(ready[0]?.attempts ?? 0, 5);
  return ready
    .slice(0, limits.changesPerBatch)
    .map(({ change }) => change)
    .filter((change, index) => (room -= JSON.stringify(change).length) >= 0 || index === 0);
}

/** Moves changes, records and photos between a replica and the server. It has no timers. */
export class Exchange {
  private pageSize = pageBytes.usual;
  private isClosed = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: SessionApi,
    private readonly events: ExchangeEvents,
  ) {}

  /** Pushes, then pulls to the end. One runs at a time, across tabs too. */
  cycle() {
    const { replica } = this;
    return replica.services.instances.exclusive('cycle', async () => {
      await replica.reload();
      while (await this.noticingRestore(() => this.pushAndPull()));
      await replica.outbox.prune((entry) => queue.isObsolete(entry, replica.services.clock()));
    });
  }

  /** Waits for the server to have news, and stores it. True when a full cycle should follow. */
  async awaitNews(signal: AbortSignal) {
    const { cache, outbox } = this.replica;
    const since = cache.cursor;
    let needsCycle = false;
    const wasRestored = await this.noticingRestore(async () => {
      const page = await this.api.pull({ since, wait: WAIT_FOR_NEWS_S, signal }, outbox.tags);
      await this.store(since, page);
      const mayUnblockRetry =
        page.body.cursor !== since &&
        outbox.entries.some(({ state, retryUntil }) => state === 'queued' && retryUntil);
      needsCycle = page.body.more || mayUnblockRetry;
    });
    return wasRestored || needsCycle;
  }

  /** Sends the photos of acknowledged changes, beside the cycles. True when a cycle should follow. */
  uploadPhotos() {
    const { outbox, services } = this.replica;
    return services.instances.exclusive('photos', () =>
      this.noticingRestore(async () => {
        await outbox.load();
        for (;;) {
          const entry = outbox.entries.find(queue.awaitsUpload);
          if (!entry?.unsentPhotoIds[0]) return;
          await this.upload(entry.change.id, entry.unsentPhotoIds[0]);
        }
      }),
    );
  }

  /** A page that is still on its way must not refill a cache that signing out has cleared. */
  close() {
    this.isClosed = true;
  }

  /** Runs `work`. If the server turns out to be restored, queues recent work again and says so. */
  private async noticingRestore(work: () => Promise<void>) {
    try {
      await work();
      return false;
    } catch (error) {
      if (!(error instanceof Refusal) || error.body.code !== 'restored') throw error;
      await this.replica.updateOutbox((entries) => ({
        entries: queue.requeuedAfterRestore(entries, this.replica.services.clock()),
        tags: {},
      }));
      return true;
    }
  }

  private async pushAndPull() {
    const { replica } = this;
    const tried = new Set<string>();
    // Pushing between pages keeps a long first sync from holding new work back.
    do await this.push(tried);
    while (await this.pullPage());
    await replica.updateOutbox((entries) => ({
      entries: entries
        .filter(({ state }) => state === 'sent')
        .map((entry) => ({ ...entry, state: 'settled' })),
    }));
  }

  private async push(tried: Set<string>) {
    const { replica } = this;
    const { outbox } = replica;
    for (
      let batch = nextBatch(outbox.entries, tried);
      batch.length > 0;
      batch = nextBatch(outbox.entries, tried)
    ) {
      const ids = new Set(batch.map(({ id }) => id));
      const inBatch = ({ change }: PendingChange) => ids.has(change.id);
      ids.forEach((id) => tried.add(id));
      const { body, tags } = await this.api
        .push(batch, outbox.tags)
        .catch(async (error: unknown) => {
          await replica.updateOutbox((entries) => ({
            entries: entries.filter(inBatch).map(queue.attempted),
          }));
          throw error;
        });
      const results = new Map(body.map((result) => [result.id, result]));
      await replica.updateOutbox((entries) => {
        const after = entries.map((entry) => {
          const result = results.get(entry.change.id);
          return result ? queue.answered(entry, result, replica.services.clock()) : entry;
        });
        return {
          entries: queue.withChildrenWaiting(after, inBatch).filter(inBatch),
          tags: newestTags(outbox.tags, tags),
        };
      });
      outbox.entries.filter(inBatch).filter(queue.isRefused).forEach(this.events.onRefused);
    }
  }

  /** True when there is more. Pages grow on a quick link and shrink on a failing one. */
  private async pullPage() {
    const { cache, outbox, services } = this.replica;
    const since = cache.cursor;
    const started = services.clock().getTime();
    const page = await this.api
      .pull({ since, maxBytes: this.pageSize }, outbox.tags)
      .catch((error: unknown) => {
        if (services.clock().getTime() - started > TIMEOUT_MS / 2)
          this.pageSize = Math.max(pageBytes.least, this.pageSize / 4);
        throw error;
      });
    const wasQuick = services.clock().getTime() - started < TIMEOUT_MS / 10;
    if (page.body.more && wasQuick) this.pageSize = Math.min(pageBytes.most, this.pageSize * 2);
    await this.store(since, page);
    this.events.onProgress(page.body.progress);
    // Another tab may have stored an older page first.
    return page.body.more || cache.cursor !== page.body.cursor;
  }

  private async store(since: string | undefined, { body: page, tags }: Tagged<SyncPage>) {
    const { cache, outbox, services } = this.replica;
    await outbox.update(() => {
      const newest = newestTags(outbox.tags, tags);
      return formatTags(newest) === formatTags(outbox.tags) ? {} : { tags: newest };
    });
    if (page.cursor === since) return;
    await services.instances.exclusive(CACHE_LOCK, async () => {
      if (this.isClosed) throw refusal('signed_out');
      await cache.load();
      if (cache.cursor === since) await cache.storePage(page);
    });
    this.replica.publish();
  }

  private async upload(changeId: string, photoId: string) {
    const { outbox, photos } = this.replica;
    const edit = (change: (entry: PendingChange) => PendingChange, tags = {}) =>
      this.replica.updateOutbox((entries) => ({
        entries: entries
          .filter((entry) => entry.change.id === changeId && queue.isAcknowledged(entry))
          .map(change),
        tags: newestTags(outbox.tags, tags),
      }));
    const withoutPhoto = (entry: PendingChange) => ({
      ...entry,
      unsentPhotoIds: entry.unsentPhotoIds.filter((id) => id !== photoId),
    });
    try {
      const file = await photos.forUpload(photoFileName(photoId));
      if (!file) throw refusal('not_an_image');
      await edit(withoutPhoto, (await this.api.uploadPhoto(photoId, file, outbox.tags)).tags);
    } catch (error) {
      if (!isFinal(error)) {
        await edit(queue.attempted);
        throw error;
      }
      // A 404 means that the photo has been taken off its record since.
      await edit(
        error.status === 404
          ? withoutPhoto
          : (entry) => queue.refused(entry, error.status, error.body),
      );
      outbox.entries
        .filter((entry) => entry.change.id === changeId && queue.isRefused(entry))
        .forEach(this.events.onRefused);
    }
  }
}
