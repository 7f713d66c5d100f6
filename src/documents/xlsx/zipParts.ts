import { sumOf } from '@/core/lists';
import { ZipArchive } from '@/core/zipArchive';
import type { Progress } from '@/documents/progress';

const SLICE_BYTES = 200_000;

/** In slices, since packing is most of the time that a large workbook takes. */
export async function zipParts(parts: Record<string, Uint8Array>, progress?: Progress): Promise<Uint8Array> {
  const archive = new ZipArchive(1);
  const total = sumOf(Object.values(parts), ({ length }) => length);
  let done = 0;
  for (const [path, bytes] of Object.entries(parts)) {
    const entry = archive.add(path);
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      const slice = bytes.subarray(start, start + SLICE_BYTES);
      entry.push(slice, start + SLICE_BYTES >= bytes.length);
      done += slice.length;
      await progress?.(done / total);
    }
  }
  return archive.close();
}
