import type { ReactElement } from 'react';

import { criticalPathSteps } from '@/core/design/network/criticalPath';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { Working } from '@/features/shared/Working';
import { networkText, pathEndTitles } from '@/i18n/text/network';
import { networkStepTitles } from '@/i18n/text/networkDesign';
import { describeSteps } from '@/i18n/working';
import { Bars } from '@/ui/Bars';
import { Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { Section, SectionTitle } from '@/ui/Section';

import type { CircuitViewProps } from './NetworkScreen';
import { SegmentRow } from './SegmentRow';

export function PathView({ circuit: { solution }, path, header, onSegment }: CircuitViewProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const titles = { ...networkStepTitles, ...pathEndTitles[solution.key] };
  const bars = path.parts.map(({ part, dropKpa }) => ({
    label: t(titles[part]),
    value: dropKpa,
    text: quantity(q(dropKpa, 'kPa')),
  }));
  return (
    <List
      items={path.segments}
      keyOf={({ key }) => key}
      row={(segment) => <SegmentRow solution={solution} segment={segment} onPress={onSegment} />}
      header={
        <>
          {header}
          <Section title={t(networkText.whereLost)} footnote={t(networkText.pathNote)}>
            <Inset>
              <Bars bars={bars} />
            </Inset>
            <Working steps={() => describeSteps(criticalPathSteps(solution), titles, locale)} />
          </Section>
          <SectionTitle title={t(networkText.pathPipes)} />
        </>
      }
    />
  );
}
