import type { Change, CommitTags, ErrorBody } from '@standmark/domain';
import type { Storage } from '@services/device';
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
  /** On a refused change, it means that the record arrived and only a photo was refused. */
  sentAt?: string;
  refusal?: { status: number } & Omit<ErrorBody, 'record'>;
  /** After a restore, a refusal is retried until then: another device may bring what it lacks. */
  retryUntil?: string;
}

interface Head {
  /** Differs after every write, so that a tab can tell when another has written. */
  stamp: string;
  tags: CommitTags;
  /** How many times the server has turned out to be restored from a backup. */
  restores: number;
}

export interface OutboxEdit extends Partial<Omit<Head, 'stamp'>> {
  entries?: PendingChange[];
}

/** The queue of changes, a key each, and the newest commits that the device has seen. */
export class Outbox {
  /** In the order that they were made. */
  entries: readonly PendingChange[] = [];
  private head?: Head;

  constructor(
    private readonly storage: Storage,
    private readonly locked: <Result>(task: () => Promise<Result>) => Promise<Result>,
    private readonly newId: () => string,
  ) {}

  get tags() {
    return this.head?.tags ?? {};
  }

  get restores() {
    return this.head?.restores ?? 0;
  }

  load() {
    return this.locked(() => this.catchUp());
  }

  /** Stores what `edit` makes of the newest entries in one write. It resolves once that is durable. */
  update(edit: (entries: readonly PendingChange[]) => OutboxEdit) {
    return this.locked(async () => {
      await this.catchUp();
      const { entries = [], tags, restores = this.restores } = edit(this.entries);
      if (entries.length === 0 && !tags) return;
      const head = { stamp: this.newId(), tags: tags ?? this.tags, restores };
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

  /** Removes the obsolete entries, and returns them. */
  prune(isObsolete: (entry: PendingChange) => boolean) {
    return this.locked(async () => {
      await this.catchUp();
      const obsolete = new Set(this.entries.filter(isObsolete));
      await removeKeys(
        this.storage,
        [...obsolete].map(({ change }) => PREFIX + change.id),
      );
      this.keep(this.entries.filter((entry) => !obsolete.has(entry)));
      return [...obsolete];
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
