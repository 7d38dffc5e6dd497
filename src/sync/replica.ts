import {
  anchorOf,
  attachmentFields,
  photoOwners,
  type Change,
  type ChangeRequest,
  type Refusal,
} from '@standmark/domain';
import { checkFormat } from '@repositories/format';
import { KeptValues } from '@repositories/keptValues';
import { Outbox, type OutboxEdit, type PendingChange } from '@repositories/outbox';
import { RecordCache } from '@repositories/recordCache';
import type { PhotoFiles, Storage } from '@services/device';
import type { Services } from '@services/services';
import { LocalView } from './localView';
import { heldChanges, isRefused } from './queue';

export type DeviceServices = Pick<
  Services,
  'openStorage' | 'openPhotoFiles' | 'instances' | 'clock' | 'newId'
>;

/** Held by whoever reads or writes the cache. */
export const CACHE_LOCK = 'cache';

export const photoFileName = (id: string, size = 'full') => `${id}.${size}.jpg`;

/** The server takes a log, plot or note even when its block has left this device meanwhile. */
const serverMayTake = ({ entity, op }: Change, refusal: Refusal) =>
  refusal.status === 404 && op === 'create' && photoOwners.some((owner) => owner === entity);

/** One user's records, unsent work and photos on this device. It never touches the network. */
export class Replica {
  readonly cache: RecordCache;
  readonly outbox: Outbox;
  readonly view: LocalView;
  readonly kept: KeptValues;
  readonly photos: PhotoFiles;
  private readonly storage: Storage;
  private readonly listeners = new Set<() => void>();

  /** Per company too: what was queued for one employer never goes to the next. */
  constructor(
    readonly services: DeviceServices,
    readonly userId: string,
    companyId: string,
  ) {
    const name = `standmark-${userId}-${companyId}`;
    this.storage = services.openStorage(name);
    this.photos = services.openPhotoFiles(`${name}-photos`);
    this.cache = new RecordCache(this.storage);
    this.outbox = new Outbox(this.storage, services.instances, services.newId);
    this.kept = new KeptValues(this.storage);
    this.view = new LocalView(this.cache.records, userId, services.clock);
  }

  async open() {
    await checkFormat(this.storage);
    await Promise.all([this.kept.load(), this.reload()]);
  }

  /** Takes in what another tab has stored. */
  async reload() {
    await Promise.all([
      this.outbox.load(),
      this.services.instances.exclusive(CACHE_LOCK, () => this.cache.load()),
    ]);
    this.refreshView();
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Shows what has been stored, here and in other tabs. */
  publish() {
    this.refreshView();
    this.services.instances.announce();
  }

  async updateOutbox(edit: (entries: readonly PendingChange[]) => OutboxEdit) {
    await this.outbox.update(edit);
    this.publish();
  }

  /**
   * Checks changes against the rules and queues them, all or none. It resolves once they are
   * durable. With `replacing`, they take the place of that refused change.
   */
  submit(requests: ChangeRequest[], replacing?: string) {
    return this.updateOutbox((entries) => {
      this.view.update(entries, this.cache.takeChanged());
      const replaced = entries.find((entry) => entry.change.id === replacing && isRefused(entry));
      // Only changes that wait for the replaced one need the fix to go ahead of them.
      const keepsPlace =
        replaced && [...heldChanges(entries).values()].includes(replaced.change.id);
      const after = (keepsPlace ? replaced : entries.at(-1))?.position ?? 0;
      const before =
        entries.find(({ position }) => position > after)?.position ?? after + requests.length + 1;
      const step = (before - after) / (requests.length + 1);
      const queued = this.checked(requests).map((entry, index) => ({
        ...entry,
        position: after + step * (index + 1),
      }));
      return { entries: replaced ? [...queued, { ...replaced, state: 'dropped' }] : queued };
    });
  }

  /** Queues a refused change again as it is. */
  resend(changeId: string) {
    return this.updateOutbox((entries) => ({
      entries: entries
        .filter((entry) => entry.change.id === changeId && isRefused(entry))
        .map((entry) => ({ ...entry, state: 'queued', refusal: undefined })),
    }));
  }

  /** Gives up a refused change, with those that wait for it. */
  discard(changeId: string) {
    return this.updateOutbox((entries) => {
      const held = heldChanges(entries);
      const goes = (entry: PendingChange) =>
        (isRefused(entry) ? entry.change.id : held.get(entry.change.id)) === changeId;
      return { entries: entries.filter(goes).map((entry) => ({ ...entry, state: 'dropped' })) };
    });
  }

  /** On signing out: leaves only the user's own unsent and recently sent work. */
  async clearCache() {
    await this.services.instances.exclusive(CACHE_LOCK, () => this.cache.clear());
    const ownIds = new Set(this.outbox.entries.flatMap(({ photoIds }) => photoIds));
    const isOwn = ([id = '']: string[]) => ownIds.has(id) || this.kept.mentions(id);
    await this.photos.remove((await this.photos.names()).filter((name) => !isOwn(name.split('.'))));
  }

  private refreshView() {
    this.view.update(this.outbox.entries, this.cache.takeChanged());
    this.listeners.forEach((listener) => listener());
  }

  private checked(requests: ChangeRequest[]) {
    const { clock, newId } = this.services;
    const trial = new LocalView(this.view.records, this.userId, clock);
    return requests.map((request): Omit<PendingChange, 'position'> => {
      // Through JSON, so that the change is the same now as after a restart or on the server.
      const change = JSON.parse(
        JSON.stringify({ ...request, id: newId(), madeAt: clock().toISOString() }),
      ) as Change;
      const anchor = anchorOf(change);
      const named: { id?: unknown; name?: unknown } = {
        ...(anchor && trial.records.get(anchor.entity, anchor.id)),
        ...change.payload,
      };
      const outcome = trial.attempt(change);
      if (!outcome.refusal) trial.records.apply(outcome.writes);
      else if (!serverMayTake(change, outcome.refusal)) throw outcome.refusal;
      const photoIds = attachmentFields.parse(change.payload).photos?.map(({ id }) => id) ?? [];
      const subjectName = typeof named.name === 'string' ? named.name : undefined;
      return {
        change,
        state: 'queued',
        attempts: 0,
        subjectName,
        photoIds,
        unsentPhotoIds: photoIds,
      };
    });
  }
}
