import type { ReactElement } from 'react';

import { issueFindings } from '@/core/design/emitters/findings';
import type { FlatIssue } from '@/core/design/emitters/types';
import { layoutOf } from '@/core/design/loads';
import { ownLayout, type EditScope } from '@/core/project/layoutEdits';
import type { ProjectEdit } from '@/core/project/project';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { cureText, findingText } from '@/i18n/findings';
import { Notice } from '@/ui/Notice';

import { useFlat } from './FlatContext';

/** What is wrong in the open flat, or in one of its rooms. A cure reaches only the flats that the user has chosen. */
export function FlatFindings({ issues }: { issues: FlatIssue[] }): ReactElement {
  const { edit } = useProject();
  const { unit, flat, withScope } = useFlat();
  const locale = useLocale();
  const within =
    (scope: EditScope, apply: ProjectEdit): ProjectEdit =>
    (project) => {
      const cured = apply(project);
      // One that only changes a project-wide setting is no reason to give the flat its own rooms.
      return layoutOf(cured, unit) === layoutOf(project, unit) ? cured : apply(ownLayout(unit.id, scope)(project));
    };
  return (
    <>
      {issueFindings([unit], [flat], () => issues).map((finding) => (
        <Notice
          key={finding.code}
          testID={`finding-${finding.code}`}
          tone={finding.severity}
          message={findingText(finding, locale)}
          actions={finding.cures.map((cure) => ({
            label: cureText(cure, locale),
            onPress: () => withScope((scope) => edit(within(scope, cure.apply))),
          }))}
        />
      ))}
    </>
  );
}
