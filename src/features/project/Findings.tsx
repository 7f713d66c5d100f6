import type { ReactElement } from 'react';

import type { DesignFinding, DesignMissing } from '@/core/design/design';
import type { FieldRef } from '@/core/design/results';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { cureText, findingText, missingText } from '@/i18n/findings';
import { unitName } from '@/i18n/names';
import { commonText, sectionText, statusText } from '@/i18n/text/common';
import { emitterSettingsText } from '@/i18n/text/emitterSettings';
import { plantText } from '@/i18n/text/plantSettings';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

import { useProject } from './ProjectContext';

export interface FindingsProps {
  findings: readonly DesignFinding[];
  missing?: readonly DesignMissing[];
  /** The screen that this is on: a link to it would lead nowhere new. */
  here?: FieldRef['screen'];
  /** Called before a link is followed, for a sheet to close itself. */
  onLeave?: () => void;
}

/** What is missing, each with its link, then what is wrong, each with its cures. */
export function Findings({ findings, missing = [], here, onLeave }: FindingsProps): ReactElement | null {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  if (findings.length + missing.length === 0) return null;
  const targetName = ({ screen, field, apartmentId }: FieldRef): string => {
    const unit = apartmentId && project.apartments.find(({ id }) => id === apartmentId);
    if (unit) return unitName(unit, locale);
    if (screen === 'rooms' && Object.hasOwn(project.emitters, field)) return t(emitterSettingsText.title);
    return t(screen === 'plant' ? plantText.title : sectionText[screen]);
  };
  const linkTo = (at: FieldRef | undefined, label?: string) => {
    if (!at || (at.screen === here && !at.apartmentId)) return [];
    const onPress = (): void => {
      onLeave?.();
      goToField(project.id, at);
    };
    return [{ label: label ?? t(commonText.goTo, { place: targetName(at) }), onPress }];
  };
  return (
    <Column gap="$s">
      {missing.map((item, index) => (
        <Notice
          key={index}
          testID={`missing-${item.code}`}
          tone="missing"
          title={t(statusText.missing)}
          message={missingText(item, locale)}
          actions={linkTo(item.at, t(commonText.fillIn))}
        />
      ))}
      {findings.map((finding, index) => (
        <Notice
          key={index}
          testID={`finding-${finding.code}`}
          tone={finding.severity}
          message={findingText(finding, locale)}
          actions={[
            ...finding.cures.map((cure) => ({ label: cureText(cure, locale), onPress: () => edit(cure.apply) })),
            ...linkTo(finding.at),
          ]}
        />
      ))}
    </Column>
  );
}
