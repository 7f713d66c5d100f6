import type { ReactElement } from 'react';

import { compareInsulation, type Draft } from '@/core/design/draft';
import { INSULATION_LEVELS } from '@/core/project/basis';
import { q } from '@/core/units';
import { InsulationField } from '@/features/building/InsulationField';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { boilersText, tanksText } from '@/i18n/names';
import { buildingText, insulationText } from '@/i18n/text/building';
import { draftText } from '@/i18n/text/draft';
import { Inset } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { Table } from '@/ui/Table';

export function WhatIfScreen(): ReactElement {
  const { project } = useProject();
  const locale = useLocale();
  const { t, quantity, parts } = locale;
  const levels = compareInsulation(project);
  const loadKw = (index: number): number => levels[index]!.draft.loads.loadKw.value;
  const chosen = INSULATION_LEVELS.indexOf(project.insulation);
  const insulated = project.insulation === 'current';
  const beforeKw = loadKw(insulated ? 0 : chosen);
  const savedKw = beforeKw - loadKw(INSULATION_LEVELS.indexOf('current'));
  // Narrow columns may wrap between a number and its unit.
  const row = (label: string, cell: (draft: Draft) => string) => [
    label,
    ...levels.map(({ draft }) => cell(draft).replace(/\u00a0(?=[a-zA-Z])/, ' ')),
  ];

  return (
    <ProjectScreen
      section="whatIf"
      pinned={
        <Plate
          label={t(insulated ? draftText.whatIfGain : draftText.whatIfLead)}
          {...parts(q(savedKw, 'kW'))}
          note={t(draftText.whatIfNote, { share: q((savedKw / beforeKw) * 100, 'pct') })}
        />
      }
    >
      <Section footnote={t(draftText.whatIfOverrides)}>
        <Inset>
          <QuantityBars
            unit="kW"
            bars={levels.map(({ insulation }, index) => ({
              label: t(insulationText[insulation]),
              value: loadKw(index),
              colour: index === chosen ? 'accent' : 'edge',
            }))}
          />
        </Inset>
        <Table
          header={['', ...levels.map(({ insulation }) => t(insulationText[insulation]))]}
          marked={{ column: chosen + 1 }}
          firstWidth={0.9}
          rows={[
            row(t(buildingText.heatLoad), ({ loads }) => quantity(q(loads.loadKw.value, 'kW'))),
            row(t(draftText.change), ({ loads }) =>
              quantity(q((loads.loadKw.value / loadKw(chosen) - 1) * 100, 'pct')),
            ),
            row(t(buildingText.boilers), ({ boilers }) => boilersText(boilers, locale)),
            row(t(draftText.installed), ({ boilers }) => quantity(q(boilers.totalKw, 'kW'))),
            row(t(buildingText.reserve), ({ boilers }) => quantity(q(boilers.reservePct, 'pct'))),
            ...(project.tankEnabled ? [row(t(buildingText.tanks), ({ tank }) => tanksText(tank!, locale))] : []),
          ]}
        />
      </Section>
      <Section>
        <InsulationField label={t(draftText.takeForProject)} />
      </Section>
    </ProjectScreen>
  );
}
