import { formatISO } from 'date-fns/formatISO';
import {
  actorOf,
  applyChange,
  keyOf,
  modules,
  Overlay,
  refusal,
  removeWithChildren,
  type Change,
  type Entity,
  type Outcome,
  type Records,
  type Write,
} from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import { isPending } from './queue';

export const localDay = (date: Date) => formatISO(date, { representation: 'date' });

/** A change has the same effect on the view from when it is queued until it has been pulled back. */
const signatureOf = ({ change, state }: PendingChange) => `${change.id}:${state === 'settled'}`;

const keysOf = ({ change, unsentPhotoIds }: PendingChange, writes: readonly Write[] = []) => [
  `${change.entity}:${String(change.payload.id)}`,
  ...writes.map(keyOf),
  ...unsentPhotoIds.map((id) => keyOf({ entity: 'photo', id })),
];

const mayChangeModules = ({ change }: PendingChange) =>
  change.entity === 'company' || change.entity === 'user';

/**
 * What screens read: the server's records with this device's unsent changes laid over them. So a
 * pull never hides unsent work, and a refused change undoes itself.
 */
export class LocalView {
  records: Overlay;
  /** Raised for an entity whenever its records may have changed. */
  revisions: Partial<Record<Entity, number>> = {};
  /** The keys of the records that hold something unsent. */
  pendingKeys = new Set<string>();
  private applied: { signature: string; writes: readonly Write[] }[] = [];
  private overlaid = new Set<Entity>();

  constructor(
    private readonly cached: Records,
    private readonly userId: string,
    private readonly clock: () => Date,
  ) {
    this.records = new Overlay(cached);
  }

  get actor() {
    const user = this.records.get('user', this.userId);
    const company = this.records.get('company', user?.companyId);
    return user && company && actorOf(user, company);
  }

  /** What the rules make of a change on this device. */
  attempt(change: Change): Outcome {
    const { actor } = this;
    if (!actor) return { refusal: refusal('no_company') };
    const now = change.madeAt ?? this.clock().toISOString();
    let count = 0;
    return applyChange(
      this.records,
      { actor, now, today: localDay(this.clock()), newId: () => `${change.id}:${count++}` },
      change,
    );
  }

  update(outbox: readonly PendingChange[], changedInCache: ReadonlySet<Entity>) {
    const entries = outbox.filter((entry) => isPending(entry) || entry.state === 'sent');
    const signatures = entries.map(signatureOf);
    const changed = new Set(changedInCache);
    const onlyGrew =
      changed.size === 0 &&
      this.applied.every(({ signature }, index) => signature === signatures[index]) &&
      !entries.slice(this.applied.length).some(mayChangeModules);
    if (!onlyGrew) {
      this.overlaid.forEach((entity) => changed.add(entity));
      this.records = new Overlay(this.cached);
      this.applied = [];
      this.overlaid = new Set();
    }
    const written = entries.slice(this.applied.length).flatMap((entry) => this.layOver(entry));
    for (const { entity } of [...written, ...this.hideSwitchedOffWork()]) {
      this.overlaid.add(entity);
      changed.add(entity);
    }
    this.pendingKeys = new Set(
      entries.flatMap((entry, index) =>
        isPending(entry) ? keysOf(entry, this.applied[index]?.writes) : [],
      ),
    );
    for (const entity of changed)
      this.revisions = { ...this.revisions, [entity]: (this.revisions[entity] ?? 0) + 1 };
  }

  private layOver(entry: PendingChange) {
    const outcome = entry.state === 'settled' ? undefined : this.attempt(entry.change);
    const writes = !outcome || outcome.refusal ? [] : outcome.writes;
    this.records.apply(writes);
    this.applied.push({ signature: signatureOf(entry), writes });
    return writes;
  }

  /** A module's work is hidden as soon as it is switched off, before the cache has been reset. */
  private hideSwitchedOffWork() {
    const visible = this.actor?.visibleModules ?? modules;
    const hidden = new Overlay(this.records);
    for (const module of modules.filter((each) => !visible.includes(each))) {
      for (const { id } of hidden.where('order', 'workType', module))
        removeWithChildren(hidden, { entity: 'order', id });
    }
    const writes = hidden.writes();
    this.records.apply(writes);
    return writes;
  }
}
