import type { ReactElement } from 'react';

import { commonText } from '@/i18n/text/common';
import { Notice } from '@/ui/Notice';

import { useLocale } from './contexts';

/** For a task that writes all or nothing, and has failed. */
export function WriteFailure(): ReactElement {
  return <Notice tone="error" message={useLocale().t(commonText.writeFailed)} />;
}
