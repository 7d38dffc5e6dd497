import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Api } from './api';
import type { DeviceSignals, Instances, PhotoFiles, Storage } from './device';
import { createDeviceSignals } from './deviceSignals';
import { createHttp, type Http } from './http';
import { createHttpApi } from './httpApi';
import { createInstances } from './instances';
import { withoutKeyLimit } from './keyLimit';
import { openPhotoFiles } from './photoFiles';

/** All that the app takes from outside. An entry point builds it and hands it in. */
export interface Services {
  api: Api;
  /** For files that only a real server reads or makes: imports and reports. */
  http: Http;
  openStorage(name: string): Storage;
  openPhotoFiles(name: string): PhotoFiles;
  signals: DeviceSignals;
  instances: Instances;
  clock(): Date;
  newId(): string;
}

export function createServices(apiUrl: string): Services {
  const http = createHttp(apiUrl);
  return {
    api: createHttpApi(http),
    http,
    openStorage:
      Platform.OS === 'android'
        ? (name) => withoutKeyLimit(createAsyncStorage(name))
        : createAsyncStorage,
    openPhotoFiles,
    signals: createDeviceSignals(apiUrl),
    instances: createInstances(),
    clock: () => new Date(),
    newId: randomUUID,
  };
}
