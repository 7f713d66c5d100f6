import type { ReactElement } from 'react';

import { RefusedFile } from '@/core/files/problems';
import { useLocale } from '@/features/shared/contexts';
import { fileProblemText } from '@/i18n/text/fileProblems';
import { fileText } from '@/i18n/text/files';
import { Notice } from '@/ui/Notice';

/** Why a file is of no use, in the user's language. */
export function Refusal({ title, error }: { title: string; error: unknown }): ReactElement {
  const { t } = useLocale();
  if (!(error instanceof RefusedFile)) return <Notice tone="error" title={title} message={t(fileText.unreadable)} />;
  const cause = t(fileProblemText[error.problem.code], error.problem);
  return <Notice tone="error" title={title} message={error.entry ? `${cause} (${error.entry})` : cause} />;
}
