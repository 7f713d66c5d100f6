import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileNameOf, typeOf, type Delivery, type OutgoingFile } from './outgoingFile';

/** What this platform offers, the usual one first. */
export const DELIVERIES: readonly [Delivery, ...Delivery[]] = ['share', 'save'];

async function share(file: OutgoingFile): Promise<void> {
  // It stays in the cache, because the receiving app may read it after the sheet has closed.
  const cached = new File(Paths.cache, fileNameOf(file));
  cached.create({ overwrite: true });
  cached.write(file.content);
  await shareAsync(cached.uri, { ...typeOf(file), dialogTitle: cached.name });
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code?.endsWith('_CANCELLED')) return null;
    throw error;
  }
}

function save(file: OutgoingFile, folder: Directory): void {
  const taken = new Set(folder.list().map(({ name }) => name));
  const wanted = fileNameOf(file);
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = wanted.replace(/\.\w+$/, ` (${copy})$&`);
  // Android adds an extension of its own where the type's differs from the name's; it has none for DXF.
  folder.createFile(name, file.type === 'dxf' ? 'application/octet-stream' : typeOf(file).mimeType).write(file.content);
}

/** False when the user closed the folder picker. A share sheet does not say what became of the file. */
export async function shareFile(file: OutgoingFile, delivery: Delivery): Promise<boolean> {
  if (delivery === 'share') {
    await share(file);
    return true;
  }
  const folder = await pickFolder();
  if (folder) save(file, folder);
  return folder !== null;
}
