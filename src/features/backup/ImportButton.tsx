import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { dataText } from '@/i18n/text/shell';
import { Button, IconButton } from '@/ui/Button';

import { useOpenFile } from './useOpenFile';

/** An icon for a header or, with `labelled`, a whole button. */
export function ImportButton({ labelled }: { labelled?: boolean }): ReactElement {
  const { pick, sheet } = useOpenFile();
  const Trigger = labelled ? Button : IconButton;
  return (
    <>
      <Trigger label={useLocale().t(dataText.importProject)} icon={FileInput} onPress={pick} />
      {sheet}
    </>
  );
}
