import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './device';

export function openPhotoFiles(databaseName: string): PhotoFiles {
  const store = createStore(databaseName, 'photos');
  const objectUrls = new Map<string, string>();
  const read = (name: string) => get<Blob>(name, store);
  return {
    keep: async (name, sourceUri) => set(name, await (await fetch(sourceUri)).blob(), store),
    write: (name, bytes) => set(name, new Blob([bytes], { type: 'image/jpeg' }), store),
    async uriOf(name) {
      const picture = objectUrls.has(name) ? undefined : await read(name);
      if (picture) objectUrls.set(name, URL.createObjectURL(picture));
      return objectUrls.get(name);
    },
    forUpload: read,
    names: () => keys<string>(store),
    async remove(names) {
      await delMany(names, store);
      for (const name of names) {
        URL.revokeObjectURL(objectUrls.get(name) ?? '');
        objectUrls.delete(name);
      }
    },
  };
}
