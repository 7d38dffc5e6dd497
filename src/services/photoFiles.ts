import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './device';

export function openPhotoFiles(folderName: string): PhotoFiles {
  const folder = new Directory(Paths.document, folderName);
  folder.create({ idempotent: true });
  const fileNamed = (name: string) => new File(folder, name);
  const uriOf = async (name: string) => (fileNamed(name).exists ? fileNamed(name).uri : undefined);
  return {
    keep: async (name, sourceUri) => new File(sourceUri).copy(fileNamed(name)),
    write: async (name, bytes) => fileNamed(name).write(bytes),
    uriOf,
    async forUpload(name) {
      const uri = await uriOf(name);
      return uri === undefined ? undefined : { uri, name, type: 'image/jpeg' };
    },
    names: async () => folder.list().map(({ name }) => name),
    remove: async (names) =>
      names
        .map(fileNamed)
        .filter((file) => file.exists)
        .forEach((file) => file.delete()),
  };
}
