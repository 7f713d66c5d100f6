import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { dataText } from '@/i18n/text/shell';
import type { Delivery } from '@/platform/outgoingFile';
import { DELIVERIES } from '@/platform/shareFile';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

export const DELIVERY_ICONS = { share: Share2, save: FolderDown, download: Download };

export interface DeliveryButtonsProps {
  /** Of the platform's usual way. */
  label: string;
  deliver: (delivery: Delivery) => Promise<unknown>;
}

/** A button for each way in which a file can leave the app here. */
export function DeliveryButtons({ label, deliver }: DeliveryButtonsProps): ReactElement {
  const { t } = useLocale();
  const task = useTask();
  return (
    <Column gap="$s">
      {task.failed && <Notice tone="error" message={t(dataText.notDelivered)} />}
      {DELIVERIES.map((delivery, index) => (
        <Button
          key={delivery}
          kind={index === 0 ? 'primary' : 'secondary'}
          icon={DELIVERY_ICONS[delivery]}
          label={index === 0 ? label : t(dataText.saveToFolder)}
          busy={task.busy && index === 0}
          disabled={task.busy}
          onPress={() => task.run(() => deliver(delivery))}
        />
      ))}
    </Column>
  );
}
