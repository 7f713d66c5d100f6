import { Zip, ZipDeflate } from 'fflate';

import { sumOf } from '@/core/lists';
import type { Progress } from '@/documents/progress';

/** About a tenth of a second's work on a phone. */
const SLICE_BYTES = 200_000;

/** In slices, since packing is most of the time that a large workbook takes. */
export async function zipParts(parts: Record<string, Uint8Array>, progress?: Progress): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const total = sumOf(Object.values(parts), ({ length }) => length);
  let done = 0;
  for (const [path, bytes] of Object.entries(parts)) {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      const slice = bytes.subarray(start, start + SLICE_BYTES);
      entry.push(slice, start + SLICE_BYTES >= bytes.length);
      await progress?.((done += slice.length) / total);
    }
  }
  zip.end();

  const whole = new Uint8Array(sumOf(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}
