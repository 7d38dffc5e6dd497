import type { Change, CommitTags, ErrorBody } from '@standmark/domain';
import type { Instances, Storage } from '@services/device';
import { keysStartingWith, readJson, readManyJson, removeKeys, writeJson } from './jsonStorage';

const PREFIX = 'change:';
const HEAD_KEY = 'outbox';

export interface PendingChange {
  change: Change;
  /** Its place in the queue. */
  position: number;
  /**
   * `sent` is acknowledged but not yet pulled back; `settled` is kept for a while in case the
   * server is restored from a backup; `dropped` was discarded or replaced.
   */
  state: 'queued' | 'sent' | 'settled' | 'refused' | 'dropped';
  attempts: number;
  /** The block or resource that it concerns, whose record may leave the cache. */
  subjectName?: string;
  /** Photos taken for this change, and those of them that the server still lacks. */
  photoIds: string[];
  unsentPhotoIds: string[];
  sentAt?: string;
  refusal?: { status: number } & Omit<ErrorBody, 'record'>;
  /** After a restore, a refusal is retried until then: another device may bring what it lacks. */
  retryUntil?: string;
}

interface Head {
  /** Differs after every write, so that a tab can tell when another has written. */
  stamp: string;
  tags: CommitTags;
}

export interface OutboxEdit {
  entries?: PendingChange[];
  tags?: CommitTags;
}

/** The queue of changes, a key each, and the newest commits that the device has seen. */
export class Outbox {
  /** In the order that they were made. */
  entries: readonly PendingChange[] = [];
  private head?: Head;

  constructor(
    private readonly storage: Storage,
    private readonly instances: Instances,
    private readonly newId: () => string,
  ) {}

  get tags() {
    return this.head?.tags ?? {};
  }

  load() {
    return this.instances.exclusive(HEAD_KEY, () => this.catchUp());
  }

  /** Stores what `edit` makes of the newest entries in one write. It resolves once that is durable. */
  update(edit: (entries: readonly PendingChange[]) => OutboxEdit) {
    return this.instances.exclusive(HEAD_KEY, async () => {
      await this.catchUp();
      const { entries = [], tags } = edit(this.entries);
      if (entries.length === 0 && !tags) return;
      const head = { stamp: this.newId(), tags: tags ?? this.tags };
      await writeJson(this.storage, {
        ...Object.fromEntries(entries.map((entry) => [PREFIX + entry.change.id, entry])),
        [HEAD_KEY]: head,
      });
      this.head = head;
      this.keep(
        new Map([...this.entries, ...entries].map((entry) => [entry.change.id, entry])).values(),
      );
    });
  }

  prune(isObsolete: (entry: PendingChange) => boolean) {
    return this.instances.exclusive(HEAD_KEY, async () => {
      await this.catchUp();
      await removeKeys(
        this.storage,
        this.entries.filter(isObsolete).map(({ change }) => PREFIX + change.id),
      );
      this.keep(this.entries.filter((entry) => !isObsolete(entry)));
    });
  }

  private async catchUp() {
    const head = await readJson<Head>(this.storage, HEAD_KEY);
    if (head?.stamp === this.head?.stamp) return;
    const stored = await readManyJson<PendingChange>(
      this.storage,
      await keysStartingWith(this.storage, PREFIX),
    );
    this.keep(stored.values());
    this.head = head;
  }

  private keep(entries: Iterable<PendingChange>) {
    this.entries = [...entries].sort((a, b) => a.position - b.position);
  }
}
