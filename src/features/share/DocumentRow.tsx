import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import type { DocumentKind } from '@/core/documentKinds';
import { DELIVERY_ICONS } from '@/features/backup/DeliveryButtons';
import { useLocale } from '@/features/shared/contexts';
import { documentText, shareText } from '@/i18n/text/share';
import { DELIVERIES } from '@/platform/shareFile';
import { IconButton } from '@/ui/Button';
import { Icon, type Glyph } from '@/ui/Icon';
import { ListRow } from '@/ui/rows';

import { FILE_TYPE_OF } from './makeFile';
import type { Sharing } from './useSharing';

export const USUAL_DELIVERY = DELIVERIES[0];
export const DELIVERY_ICON = DELIVERY_ICONS[USUAL_DELIVERY];

interface DocumentProps {
  kind: DocumentKind;
  send: Sharing['send'];
}

/** Nothing where the platform has no folders to save to. */
export function SaveButton({ kind, send }: DocumentProps): ReactElement | null {
  const { t } = useLocale();
  if (!DELIVERIES.includes('save')) return null;
  const label = t(shareText.saveAs, { document: t(documentText[kind].title) });
  return <IconButton label={label} icon={DELIVERY_ICONS.save} onPress={() => send({ kind, delivery: 'save' })} />;
}

export function DocumentRow({
  kind,
  send,
  icon,
  about,
}: DocumentProps & { icon: Glyph; about?: string }): ReactElement {
  const { t } = useLocale();
  const text = documentText[kind];
  const second =
    kind === 'requestText' ? (
      <IconButton label={t(shareText.copy)} icon={Copy} onPress={() => send({ kind, delivery: 'copy' })} />
    ) : (
      DELIVERIES.includes('save') && <SaveButton kind={kind} send={send} />
    );
  return (
    <ListRow
      icon={icon}
      title={t(text.title)}
      subtitle={`${FILE_TYPE_OF[kind].toUpperCase()} · ${about ?? t(text.about)}`}
      onPress={() => send({ kind, delivery: USUAL_DELIVERY })}
      end={<Icon glyph={DELIVERY_ICON} colour="accent" size={22} />}
      actions={second}
    />
  );
}
