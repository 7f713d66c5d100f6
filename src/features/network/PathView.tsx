import type { ReactElement } from 'react';

import { criticalPathSteps } from '@/core/design/network/criticalPath';
import { useLocale } from '@/features/shared/contexts';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { Working } from '@/features/shared/Working';
import { networkText, pathEndTitles } from '@/i18n/text/network';
import { networkStepTitles } from '@/i18n/text/networkDesign';
import { describeSteps } from '@/i18n/working';
import { Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { Section, SectionTitle } from '@/ui/Section';

import type { CircuitViewProps } from './circuitView';
import { SegmentRow } from './SegmentRow';

export function PathView({ circuit: { solution }, path, header, onSegment }: CircuitViewProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const titles = { ...networkStepTitles, ...pathEndTitles[solution.key] };
  const bars = path.parts.map(({ part, dropKpa }) => ({ label: t(titles[part]), value: dropKpa }));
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
              <QuantityBars unit="kPa" bars={bars} />
            </Inset>
            <Working steps={() => describeSteps(criticalPathSteps(solution), titles, locale)} />
          </Section>
          <SectionTitle title={t(networkText.pathPipes)} />
        </>
      }
    />
  );
}
