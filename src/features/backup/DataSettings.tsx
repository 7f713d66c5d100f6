import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { backupText, binText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';
import { storageIsLasting } from '@/platform/session';
import { BACKUP_STATUS, editsSinceBackup } from '@/state/backupStatus';
import { Inset } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { KeptCopies } from './KeptCopies';
import { MakeBackup } from './MakeBackup';
import { useOpenFile } from './useOpenFile';

export const DataSettings = observer(function DataSettings() {
  const app = useApp();
  const { t, date } = useLocale();
  const { pick, sheet } = useOpenFile();
  const [lasting, setLasting] = useState(true);
  useEffect(() => void storageIsLasting().then(setLasting), []);
  const { madeAt } = app.preferences.get(BACKUP_STATUS);
  const count = editsSinceBackup(app).length;
  const since = count > 0 ? t(dataText.notBackedUp, { count }) : t(backupText.upToDate);
  return (
    <>
      <Plate
        label={t(backupText.lastBackup)}
        number={madeAt ? date(madeAt) : t(backupText.never)}
        note={madeAt ? since : t(backupText.onlyHere)}
      />
      <Section>
        <Inset>
          <Text>{t(backupText.holds)}</Text>
          <MakeBackup />
        </Inset>
      </Section>
      <Section>
        <ListRow
          icon={FileInput}
          title={t(dataText.importProject)}
          subtitle={t(backupText.importHint)}
          onPress={pick}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t(backupText.restoreFrom)}
          subtitle={t(backupText.restoreHint)}
          onPress={pick}
        />
        <ListRow
          icon={Trash2}
          title={t(binText.title)}
          subtitle={t(binText.hint)}
          onPress={() => router.push('/bin')}
        />
      </Section>
      <KeptCopies />
      {!lasting && <Notice tone="note" message={t(backupText.mayBeCleared)} />}
      {sheet}
    </>
  );
});
