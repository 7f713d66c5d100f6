import { useState, type ReactElement } from 'react';

import { BasisOffer } from '@/features/basis/BasisOffer';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { projectsText } from '@/i18n/text/projects';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { SectionTitle } from '@/ui/Section';

/** Everything that is missing or wrong. Notes are a tap away, so that they do not drown the warnings. */
export function Attention(): ReactElement {
  const { findings, missing } = useProject().design;
  const { t } = useLocale();
  const [withNotes, setWithNotes] = useState(false);
  const warnings = findings.filter(({ severity }) => severity === 'warning');
  const notes = findings.length - warnings.length;
  return (
    <Column gap="$s" testID="attention">
      <SectionTitle title={t(projectsText.attention)} />
      {warnings.length + missing.length === 0 && <Notice tone="ok" message={t(projectsText.allWell)} />}
      <Findings findings={withNotes ? findings : warnings} missing={missing} />
      {notes > 0 && !withNotes && (
        <Button label={t(projectsText.showNotes, { count: notes })} onPress={() => setWithNotes(true)} />
      )}
      <BasisOffer />
    </Column>
  );
}
