import { fileNameOf, typeOf, type Delivery, type OutgoingFile } from './outgoingFile';

export const DELIVERIES: readonly [Delivery, ...Delivery[]] = ['download'];

/** Safari reads the address only after the user has confirmed the download. */
const KEEP_ADDRESS_MS = 60_000;

export async function shareFile(file: OutgoingFile, _delivery: Delivery): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.content as BlobPart], { type: typeOf(file).mimeType }));
  link.download = fileNameOf(file);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  return true;
}
