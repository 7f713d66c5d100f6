import { MAX_FILE_BYTES, MAX_FILE_MB } from '@/core/project/limits';
import { FORMAT_VERSION } from '@/core/project/version';

import { RefusedFile } from './problems';

export type OpenedFile = { version: number } & Record<string, unknown>;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new RefusedFile({ code: 'tooLarge', limit: MAX_FILE_MB });
  if (bytes === 0) throw new RefusedFile({ code: 'emptyFile' });
}

function parse(bytes: Uint8Array): Record<string, unknown> | null {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFile({ code: 'notText' });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusedFile({ code: 'notJson' });
  }
}

/** The cheap checks that every file gets first: size, JSON, format and version. */
export function openEnvelope(bytes: Uint8Array, format: string): OpenedFile {
  checkFileSize(bytes.length);
  const file = parse(bytes);
  if (file?.format !== format) throw new RefusedFile({ code: 'foreignFile' });
  const { version } = file;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new RefusedFile({ code: 'wrongVersion' });
  }
  if (version > FORMAT_VERSION) throw new RefusedFile({ code: 'newerVersion' });
  return { ...file, version };
}
