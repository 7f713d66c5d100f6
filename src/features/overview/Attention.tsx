import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { BasisOffer } from '@/features/basis/BasisOffer';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { attentionText } from '@/i18n/text/overview';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

/** More would push the job's steps off a phone's first screen. */
const SHOWN_AT_FIRST = 1;

/** What is missing or wrong, straight under the result that it puts in doubt. */
export function Warnings(): ReactElement | null {
  const { findings, missing } = useProject().design;
  const { t } = useLocale();
  const [all, setAll] = useState(false);
  const warnings = findings.filter(({ severity }) => severity === 'warning');
  const count = missing.length + warnings.length;
  if (count === 0) return null;
  const shown = all ? count : SHOWN_AT_FIRST;
  return (
    <Column gap="$s" testID="warnings">
      <Findings missing={missing.slice(0, shown)} findings={warnings.slice(0, Math.max(shown - missing.length, 0))} />
      {count > shown && (
        <Button
          icon={TriangleAlert}
          label={t(attentionText.moreWarnings, { count: count - shown })}
          onPress={() => setAll(true)}
        />
      )}
    </Column>
  );
}

/** A tap away, so that they do not drown the warnings. */
export function Notes(): ReactElement {
  const { findings, missing } = useProject().design;
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const notes = findings.filter(({ severity }) => severity !== 'warning');
  return (
    <Column gap="$s">
      {missing.length === 0 && notes.length === findings.length && (
        <Notice tone="ok" message={t(attentionText.allWell)} />
      )}
      {open && <Findings findings={notes} />}
      {notes.length > 0 && !open && (
        <Button label={t(attentionText.showNotes, { count: notes.length })} onPress={() => setOpen(true)} />
      )}
      <BasisOffer />
    </Column>
  );
}
