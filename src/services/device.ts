// What the app needs of the device that it runs on.
import type { UploadableFile } from './api';

/** The part of AsyncStorage that is used. `setMany` stores all of its entries or none. */
export interface Storage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Pictures by name. Only names are stored elsewhere, since the folder can move in an update. */
export interface PhotoFiles {
  /** Copies a picture out of a cache that the system may purge. */
  keep(name: string, sourceUri: string): Promise<void>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  uriOf(name: string): Promise<string | undefined>;
  forUpload(name: string): Promise<UploadableFile | undefined>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
}

type Unsubscribe = () => void;

export interface DeviceSignals {
  onConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  onForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** The running copies of the app that share one storage: a browser's tabs. */
export interface Instances {
  /** Runs `task` while no copy runs another under the same name. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Tells the other copies that storage has changed. */
  announce(): void;
  onAnnounce(listener: () => void): Unsubscribe;
}
