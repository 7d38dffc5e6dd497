import { Directory } from 'expo-file-system';

/** What Android and iOS answer when the user closes the folder picker. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Saves into a folder that the user picks. Gives the file's name, or nothing if they cancel. */
export async function saveFile(name: string, mediaType: string, bytes: ArrayBuffer) {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    CANCELLED.includes(error.code ?? '') ? undefined : Promise.reject(error),
  );
  if (!folder) return undefined;
  const taken = folder.list().map((entry) => entry.name);
  let free = name;
  for (let copy = 2; taken.includes(free); copy++) free = name.replace(/\.\w+$/, ` (${copy})$&`);
  folder.createFile(free, mediaType).write(new Uint8Array(bytes));
  return free;
}
