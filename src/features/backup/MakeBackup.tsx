import { useState, type ReactElement } from 'react';

import type { RefusedFile } from '@/core/files/problems';
import { useApp, useLocale } from '@/features/shared/contexts';
import { backupText, fileText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';
import type { Delivery } from '@/platform/outgoingFile';
import { shareFile } from '@/platform/shareFile';
import { makeBackup } from '@/state/backups';
import { noteBackup } from '@/state/backupStatus';
import { Progress } from '@/ui/Bars';

import { DeliveryButtons } from './DeliveryButtons';
import { Refusal } from './Refusal';

export function MakeBackup(): ReactElement {
  const app = useApp();
  const { t, date } = useLocale();
  const [share, setShare] = useState<number | null>(null);
  const [flaw, setFlaw] = useState<RefusedFile | null>(null);
  const deliver = async (delivery: Delivery): Promise<void> => {
    const backup = await makeBackup(app, setShare).finally(() => setShare(null));
    setFlaw(backup.flaw);
    const name = t(backupText.fileName, { day: date(backup.createdAt) });
    // A flawed one is handed over all the same: its other projects can be taken out by hand.
    const delivered = await shareFile({ name, type: 'zip', content: backup.bytes }, delivery);
    if (delivered && !backup.flaw) noteBackup(app, backup.createdAt);
  };
  return (
    <>
      {flaw && <Refusal title={t(backupText.flawed)} error={flaw} />}
      {share !== null && <Progress label={t(fileText.preparing)} share={share} />}
      <DeliveryButtons label={t(dataText.backUp)} deliver={deliver} />
    </>
  );
}
