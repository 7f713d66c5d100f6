import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { sumOf } from './lists';

/** A zip file that is packed piece by piece, so that its maker can pause between pieces. */
export class ZipArchive {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  constructor(private readonly level: DeflateOptions['level']) {}

  /** Push its content, with `true` for the last piece, before adding the next. */
  add(path: string, modifiedAt?: string): ZipDeflate {
    const entry = Object.assign(new ZipDeflate(path, { level: this.level }), { mtime: modifiedAt });
    this.zip.add(entry);
    return entry;
  }

  close(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(sumOf(this.chunks, ({ length }) => length));
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}
