import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { dataText } from '@/i18n/text/shell';
import { Sheet } from '@/ui/Sheet';

import { ExportProject } from './lazyParts';

export function ExportProjectSheet(props: { id: string; name: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={useLocale().t(dataText.exportProject)} subtitle={props.name} onClose={props.onClose}>
      <ExportProject id={props.id} onDone={props.onClose} />
    </Sheet>
  );
}
