import { useEffect, useState, type ReactElement } from 'react';

import { looksLikeBackup, readBackup, type Backup } from '@/core/files/backup';
import { checkFileSize } from '@/core/files/envelope';
import { checkProjectFile, type ProjectFile } from '@/core/files/projectFile';
import { useLocale } from '@/features/shared/contexts';
import { backupText, fileText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';
import type { PickedFile } from '@/platform/pickFile';
import { inBackground, letScreenPaint, type OnProgress } from '@/state/progress';
import { Progress } from '@/ui/Bars';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { ImportPreview } from './ImportPreview';
import { Refusal } from './Refusal';
import { RestorePreview } from './RestorePreview';

type Reading = { share: number } | { error: unknown } | { backup: Backup } | { projectFile: ProjectFile };

async function read(file: PickedFile, onProgress: OnProgress): Promise<Reading> {
  checkFileSize(file.size);
  const bytes = await file.read();
  await letScreenPaint();
  return looksLikeBackup(bytes)
    ? { backup: await inBackground(readBackup(bytes), onProgress) }
    : { projectFile: await inBackground(checkProjectFile(bytes), onProgress) };
}

export interface FileSheetProps {
  file: PickedFile;
  onPickAnother: () => void;
  onClose: () => void;
}

export function FileSheet({ file, onPickAnother, onClose }: FileSheetProps): ReactElement {
  const { t } = useLocale();
  const [latest, setLatest] = useState<{ file: PickedFile; reading: Reading } | null>(null);
  useEffect(() => {
    let wanted = true;
    const show = (reading: Reading): void => void (wanted && setLatest({ file, reading }));
    read(file, (share) => show({ share })).then(show, (error: unknown) => show({ error }));
    return () => {
      wanted = false;
    };
  }, [file]);
  const reading = latest?.file === file ? latest.reading : { share: 0.05 };

  // One sheet for every stage: iOS cannot present another while one is still leaving.
  const title = t('backup' in reading ? backupText.restoreFrom : dataText.importProject);
  return (
    <Sheet title={title} subtitle={file.name} onClose={onClose}>
      {'share' in reading && <Progress label={t(fileText.checking)} share={reading.share} />}
      {'error' in reading && (
        <>
          <Refusal title={t(fileText.refused)} error={reading.error} />
          <Text colour="muted">{t(fileText.unchanged)}</Text>
          <Button label={t(fileText.chooseAnother)} onPress={onPickAnother} />
        </>
      )}
      {'projectFile' in reading && <ImportPreview file={reading.projectFile} onDone={onClose} />}
      {'backup' in reading && <RestorePreview backup={reading.backup} onDone={onClose} />}
    </Sheet>
  );
}
