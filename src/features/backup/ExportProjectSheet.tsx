import { Suspense, type ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { dataText } from '@/i18n/text/shell';
import { Loading } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';

import { ExportProject } from './lazyParts';

export function ExportProjectSheet(props: { id: string; name: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={useLocale().t(dataText.exportProject)} subtitle={props.name} onClose={props.onClose}>
      <Suspense fallback={<Loading />}>
        <ExportProject id={props.id} onDone={props.onClose} />
      </Suspense>
    </Sheet>
  );
}
