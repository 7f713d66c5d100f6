import type { ReactElement } from 'react';

import type { Status } from '@/core/design/results';
import { statusText } from '@/i18n/text/common';
import { Badge } from '@/ui/Notice';

import { useLocale } from './contexts';

export function StatusBadge({ status }: { status: Status }): ReactElement {
  return <Badge tone={status} label={useLocale().t(statusText[status])} />;
}
