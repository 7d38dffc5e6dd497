import { pageBytes } from '@standmark/domain';
import type { PageRequest } from '@services/api';
import { TIMEOUT_MS } from '@services/http';
import { pushChanges } from './pushChanges';
import { awaitsOthers } from './queue';
import { isServerFault, metRestore, type ServerLink } from './serverLink';

const WAIT_FOR_NEWS_S = 25;

/** Moves changes and records between a replica and the server. It has no timers. */
export class Exchange {
  private pageSize = pageBytes.usual;

  constructor(private readonly link: ServerLink) {}

  /** Pushes, then pulls to the end. One runs at a time, across tabs too. */
  cycle() {
    const { replica } = this.link;
    return replica.locked('cycle', async () => {
      await replica.reload();
      while (await metRestore(this.pushAndPull()));
      await replica.tidy();
    });
  }

  /** Waits for the server to have news, and stores it. True when a full cycle should follow. */
  async awaitNews(signal: AbortSignal) {
    const { cache, outbox } = this.link.replica;
    const since = cache.cursor;
    const pulling = this.pull({ wait: WAIT_FOR_NEWS_S, signal });
    if (await metRestore(pulling)) return true;
    const page = await pulling;
    return page.more || (page.cursor !== since && outbox.entries.some(awaitsOthers));
  }

  private async pushAndPull() {
    const answeredIds = new Set<string>();
    let fault: unknown;
    // Pushing between pages keeps a long first sync from holding new work back.
    do {
      try {
        if (!fault) await pushChanges(this.link, answeredIds);
      } catch (error) {
        // A change that the server stumbles over keeps its place, but must not keep news out.
        if (!isServerFault(error)) throw error;
        fault = error;
      }
    } while (await this.pullPage());
    await this.link.replica.updateOutbox((entries) => ({
      entries: entries
        .filter(({ state }) => state === 'sent')
        .map((entry) => ({ ...entry, state: 'settled' })),
    }));
    if (fault) throw fault;
  }

  /** True when there is more. Pages grow on a quick link and shrink on a failing one. */
  private async pullPage() {
    const { cache, services } = this.link.replica;
    const started = services.clock().getTime();
    const elapsedMs = () => services.clock().getTime() - started;
    const page = await this.pull({ maxBytes: this.pageSize }).catch((error: unknown) => {
      if (elapsedMs() > TIMEOUT_MS / 2)
        this.pageSize = Math.max(pageBytes.least, Math.round(this.pageSize / 4));
      throw error;
    });
    if (page.more && elapsedMs() < TIMEOUT_MS / 10)
      this.pageSize = Math.min(pageBytes.most, this.pageSize * 2);
    // Another tab may have stored an older page first.
    return page.more || cache.cursor !== page.cursor;
  }

  private async pull(options: Omit<PageRequest, 'since'>) {
    const { link } = this;
    const { cache } = link.replica;
    const since = cache.cursor;
    const page = await link.call({ request: (api, seen) => api.pull({ ...options, since }, seen) });
    if (page.cursor === since) return page;
    await link.replica.updateCache(async () => {
      link.checkOpen();
      if (cache.cursor === since) await cache.storePage(page);
    });
    // Sent changes, laid over half of their own effects, could vanish for a moment.
    if (!page.more || !cache.isComplete) link.replica.publish();
    return page;
  }
}
