import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  bytes: number;
  /** What `FormData` takes: a browser's File, or on a phone the file's address. */
  part: Blob;
}

/** Offers every file, since phones know no type for .gpkg or .hpr and would grey them out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  const { name, uri, size = 0, file } = asset;
  const part: object = file ?? { uri, name, type: 'application/octet-stream' };
  return { name, bytes: size, part: part as Blob };
}
