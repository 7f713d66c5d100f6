import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A file that the user chose. Its size is known before it is read, so that a huge one can be refused at once. */
export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

/** Of any type, because messaging apps rename files. Null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.bytes() };
}
