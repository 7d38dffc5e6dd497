// A device's storage, photo folder and signals, in memory.
import { randomUUID } from 'node:crypto';
import { createInstances } from '@services/instances';

export function memoryStorage(values = new Map()) {
  return {
    values,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function memoryPhotoFiles(files = new Map()) {
  return {
    keep: async (name, sourceUri) =>
      void files.set(name, Buffer.from(sourceUri.split(',').at(-1), 'base64')),
    write: async (name, bytes) => void files.set(name, bytes),
    uriOf: async (name) => (files.has(name) ? `memory://${name}` : undefined),
    forUpload: async (name) => (files.has(name) ? new Blob([files.get(name)]) : undefined),
    names: async () => [...files.keys()],
    remove: async (names) => names.forEach((name) => files.delete(name)),
  };
}

function byName(open) {
  const opened = new Map();
  return (name) => opened.get(name) ?? opened.set(name, open()).get(name);
}

function signal() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** All of `Services` but the API. */
export function memoryDevice() {
  const [connectivity, foreground] = [signal(), signal()];
  return {
    openStorage: byName(memoryStorage),
    openPhotoFiles: byName(memoryPhotoFiles),
    signals: { onConnectivity: connectivity.listen, onForeground: foreground.listen },
    instances: createInstances(),
    clock: () => new Date(),
    newId: () => randomUUID(),
    setOnline: connectivity.send,
    setForeground: foreground.send,
  };
}
