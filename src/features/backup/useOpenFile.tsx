import { useState, type ReactElement } from 'react';

import { pickFile, type PickedFile } from '@/platform/pickFile';

import { FileSheet } from './lazyParts';

/** The picker itself fails on a cloud file that is not on the device. */
const unreadable = (error: unknown): PickedFile => ({ name: '', size: 1, read: () => Promise.reject(error) });

/** `pick` asks for a project file or a backup; `sheet` then checks it, shows what it holds and takes it in. */
export function useOpenFile(): { pick: () => void; sheet: ReactElement | null } {
  const [file, setFile] = useState<PickedFile | null>(null);
  const pick = (): void =>
    void pickFile().then(
      (picked) => picked && setFile(picked),
      (error: unknown) => setFile(unreadable(error)),
    );
  const sheet = file && <FileSheet file={file} onPickAnother={pick} onClose={() => setFile(null)} />;
  return { pick, sheet };
}
