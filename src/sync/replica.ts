import { photoSizes, type ChangeRequest } from '@standmark/domain';
import { checkFormat } from '@repositories/format';
import { KeptValues } from '@repositories/keptValues';
import { Outbox, type OutboxEdit, type PendingChange } from '@repositories/outbox';
import { RecordCache } from '@repositories/recordCache';
import type { PhotoFiles, Storage } from '@services/device';
import type { Services } from '@services/services';
import { admit, withoutRepeat } from './intake';
import { LocalView } from './localView';
import { atTheEnd, isObsoleteAt, isRefused, type Entries } from './queue';
import { discarded, photoRemoval, replaced, resent } from './refusals';

export type DeviceServices = Pick<
  Services,
  'openStorage' | 'openPhotoFiles' | 'instances' | 'clock' | 'newId'
>;

export const photoFileName = (id: string, size = 'full') => `${id}.${size}.jpg`;

const findRefused = (entries: Entries, changeId?: string) =>
  entries.find((entry) => entry.change.id === changeId && isRefused(entry));

/** One user's records, unsent work and photos on this device. It never touches the network. */
export class Replica {
  readonly cache: RecordCache;
  readonly outbox: Outbox;
  readonly view: LocalView;
  readonly kept: KeptValues;
  readonly photos: PhotoFiles;
  private readonly name: string;
  private readonly storage: Storage;
  private readonly listeners = new Set<() => void>();

  /** Per company too: what was queued for one employer never goes to the next. */
  constructor(
    readonly services: DeviceServices,
    readonly userId: string,
    companyId: string,
  ) {
    this.name = `standmark-${userId}-${companyId}`;
    this.storage = services.openStorage(this.name);
    this.photos = services.openPhotoFiles(`${this.name}-photos`);
    this.cache = new RecordCache(this.storage);
    this.outbox = new Outbox(this.storage, (task) => this.locked('outbox', task), services.newId);
    this.kept = new KeptValues(this.storage);
    this.view = new LocalView(this.cache.records, userId, services.clock);
  }

  /** Runs `task` while no tab of this user runs another on the same thing. */
  locked<Result>(thing: 'outbox' | 'cache' | 'cycle' | 'photos', task: () => Promise<Result>) {
    return this.services.instances.exclusive(`${this.name}-${thing}`, task);
  }

  /** Reads all that is stored, drafts too. A later call reads what another tab has changed. */
  async open() {
    await this.reload();
    await this.kept.load();
  }

  /** Takes in the records and changes that another tab has stored. */
  async reload() {
    await checkFormat(this.storage);
    // In this order, a change that reads as settled is sure to be in the cache.
    await this.outbox.load();
    await this.locked('cache', () => this.cache.load());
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

  async updateOutbox(edit: (entries: Entries) => OutboxEdit) {
    const before = this.outbox.entries;
    await this.outbox.update(edit);
    if (this.outbox.entries !== before) this.publish();
  }

  /** Runs `edit` on the newest cache. */
  updateCache(edit: () => Promise<void>) {
    return this.locked('cache', () => this.cache.load().then(edit));
  }

  /**
   * Checks changes against the rules and queues them, all or none. It resolves once they are
   * durable. With `replacing`, they take the place of that refused change.
   */
  submit(requests: ChangeRequest[], replacing?: string) {
    const { clock, newId } = this.services;
    return this.updateOutbox((entries) => {
      this.view.update(entries, this.cache.takeChanged());
      const trial = new LocalView(this.view.records, this.userId, clock);
      const utcOffsetMinutes = -clock().getTimezoneOffset();
      const added = requests
        .flatMap((request) => withoutRepeat(request, entries, trial.records, newId))
        .map((request) =>
          admit(request, { id: newId(), madeAt: clock().toISOString(), utcOffsetMinutes }, trial),
        );
      const refused = findRefused(entries, replacing);
      return { entries: refused ? replaced(entries, refused, added) : atTheEnd(entries, added) };
    });
  }

  /** Queues a refused change again, with the values that it has. */
  resend(changeId: string) {
    return this.editRefused(changeId, (all, entry) => resent(all, entry, this.view.records));
  }

  /** Gives up a refused change, with those that wait for it. */
  discard(changeId: string) {
    const entry = findRefused(this.outbox.entries, changeId);
    const removal = entry && photoRemoval(entry, this.view.records);
    return removal && !this.view.attempt({ ...removal, id: changeId }).refusal
      ? this.submit([removal], changeId)
      : this.editRefused(changeId, discarded);
  }

  /** Frees the room of old changes, of their unused photos and of what a kill left behind. */
  async tidy() {
    const pruned = await this.outbox.prune(isObsoleteAt(this.services.clock()));
    const photoIds = pruned.flatMap((entry) => entry.photoIds);
    await this.removeUnusedPhotos(
      photoIds.flatMap((id) => photoSizes.map((size) => photoFileName(id, size))),
    );
    await this.updateCache(() => this.cache.sweep());
  }

  /** On signing out: leaves only the user's own unsent and recently sent work. */
  async clearCache() {
    await this.locked('cache', () => this.cache.clear());
    await Promise.all([this.outbox.load(), this.kept.load()]);
    await this.kept.forgetAllButOwn();
    await this.removeUnusedPhotos(await this.photos.names());
  }

  private async removeUnusedPhotos(fileNames: string[]) {
    if (fileNames.length === 0) return;
    const queued = new Set(this.outbox.entries.flatMap(({ photoIds }) => photoIds));
    const isUsed = ([id = '']: string[]) =>
      queued.has(id) || this.cache.records.get('photo', id) || this.kept.mentions(id);
    await this.photos.remove(fileNames.filter((name) => !isUsed(name.split('.'))));
  }

  private editRefused(id: string, edit: (all: Entries, entry: PendingChange) => PendingChange[]) {
    return this.updateOutbox((entries) => {
      const entry = findRefused(entries, id);
      return { entries: entry && edit(entries, entry) };
    });
  }

  private refreshView() {
    this.view.update(this.outbox.entries, this.cache.takeChanged());
    this.listeners.forEach((listener) => listener());
  }
}
