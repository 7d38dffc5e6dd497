// The app's sync code on a device in memory that can be killed, and whose disk can fail.
import { createInstances } from '@services/instances';
import { Exchange } from '@sync/exchange';
import { isPending } from '@sync/queue';
import { notSent } from '@sync/refusals';
import { photoFileName, Replica } from '@sync/replica';
import { ServerLink } from '@sync/serverLink';
import { uploadPhotos } from '@sync/uploadPhotos';
import { memoryDevice } from './memoryDevice';

/** One pixel. */
export const tinyPicture = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGAAAAEEAIEl6+oTAAAAAElFTkSuQmCC',
  'base64',
);

export class Killed extends Error {}

/** `target`, with `hook(name, input)` called before each of its methods. */
export const intercepted = (target, hook) =>
  Object.fromEntries(
    Object.keys(target).map((name) => [
      name,
      async (...input) => {
        await hook(name, input);
        return target[name](...input);
      },
    ]),
  );

export class TestDevice {
  /** What the user has been told about refused changes. */
  notices = [];
  /** Runs before each write to storage. It may throw, or kill the app. */
  beforeWrite = () => {};
  replica: Replica;
  person;
  api;
  hardware;
  private process = { isDead: false };
  private link: ServerLink;
  private exchange: Exchange;

  constructor(person, { api = person.api, ...services } = {}) {
    this.person = person;
    this.api = api;
    this.hardware = { ...memoryDevice(), ...services };
  }

  static async synced(person, options?) {
    const device = await new TestDevice(person, options).start();
    await device.sync();
    return device;
  }

  /** Starts the app anew from what is in storage. */
  async start() {
    this.kill();
    const process = (this.process = { isDead: false });
    const whileAlive = (name) => {
      if (!process.isDead && (name === 'setMany' || name === 'removeMany')) this.beforeWrite();
      if (process.isDead) throw new Killed();
    };
    const services = {
      ...this.hardware,
      instances: createInstances(),
      openStorage: (name) => intercepted(this.hardware.openStorage(name), whileAlive),
    };
    this.replica = new Replica(services, this.person.id, this.person.companyId);
    this.link = new ServerLink(this.replica, intercepted(this.api, whileAlive), ({ refusal }) =>
      this.notices.push(refusal.message),
    );
    this.exchange = new Exchange(this.link);
    await this.replica.open();
    return this;
  }

  kill() {
    this.process.isDead = true;
  }

  get isDead() {
    return this.process.isDead;
  }

  get records() {
    return this.replica.view.records;
  }

  get pending() {
    return this.replica.outbox.entries.filter(isPending);
  }

  get notSent() {
    return notSent(this.replica.outbox.entries);
  }

  save(...requests) {
    return this.replica.submit(requests);
  }

  /** The fields that attach these new pictures to a log, plot or note. */
  async takePhotos(...pictures) {
    const photoIds = pictures.map(() => this.hardware.newId());
    for (const [index, id] of photoIds.entries())
      await this.replica.photos.write(photoFileName(id), pictures[index]);
    return { photoIds, photos: photoIds.map((id) => ({ id })) };
  }

  cycle() {
    return this.exchange.cycle();
  }

  upload() {
    return uploadPhotos(this.link);
  }

  async sync() {
    do await this.cycle();
    while (await this.upload());
  }
}
