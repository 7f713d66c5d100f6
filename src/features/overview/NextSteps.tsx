import type { ReactElement } from 'react';

import type { Design } from '@/core/design/design';
import { sumOf } from '@/core/lists';
import { WORK_STEPS, nextStep, type WorkStep } from '@/core/project/progress';
import { SYSTEM_PARTS, type Project } from '@/core/project/project';
import { useProject } from '@/features/project/ProjectContext';
import { openSection, SECTIONS } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import type { Locale } from '@/i18n/locale';
import { dotted } from '@/i18n/strings';
import { sectionText } from '@/i18n/text/common';
import { draftText } from '@/i18n/text/draft';
import { stepText } from '@/i18n/text/overview';
import { roomsText } from '@/i18n/text/rooms';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

type Summary = (project: Project, design: Design, locale: Locale) => string;

/** What each step holds so far, or what it is for. */
const SUMMARIES: Record<WorkStep, Summary> = {
  draft: (project, { boilers }, { t }) =>
    nextStep(project) === 'draft'
      ? t(stepText.chooseSystem)
      : dotted(
          ...SYSTEM_PARTS.filter((part) => part !== 'cascade' || boilers.count.value > 1).map(
            (part) => project[`${part}Enabled`] && t(draftText[part]),
          ),
        ),
  rooms: (_project, { emitters: { flats, ufh, radiators } }, { t }) => {
    const count = sumOf(flats, ({ load }) => load.layout.rooms.length);
    if (count === 0) return t(stepText.addRooms);
    return dotted(
      t(roomsText.roomCount, { count }),
      ufh && t(roomsText.circuitCount, { count: ufh.terminals }),
      radiators && t(roomsText.radiatorCount, { count: radiators.terminals }),
    );
  },
  share: (_project, _design, { t }) => t(stepText.share),
  offers: (_project, _design, { t }) => t(stepText.offers),
};

function DueMark(): ReactElement {
  return (
    <Column backgroundColor="$accent" borderRadius="$s" paddingHorizontal="$s" paddingVertical="$xs">
      <Text kind="label" colour="onAccent">
        {useLocale().t(stepText.next)}
      </Text>
    </Column>
  );
}

/** The way from a building to a priced job, with the step that is due standing out. */
export function NextSteps({ asMenu }: { asMenu: boolean }): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const due = nextStep(project);
  return (
    <Column testID="steps" {...(asMenu && { role: 'navigation', 'aria-label': t(stepText.title) })}>
      <Section>
        {WORK_STEPS.map((step) => (
          <ListRow
            key={step}
            icon={SECTIONS.find(({ name }) => name === step)!.icon}
            title={t(sectionText[step])}
            subtitle={SUMMARIES[step](project, design, locale)}
            end={step === due ? <DueMark /> : undefined}
            selected={step === due}
            onPress={() => openSection(project.id, step)}
          />
        ))}
      </Section>
    </Column>
  );
}
