import { compareInsulation } from '@/core/design/draft';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import { boilersText } from '@/i18n/names';
import { buildingText, insulationText } from '@/i18n/text/building';
import { draftText } from '@/i18n/text/draft';
import { reportText } from '@/i18n/text/papers';

import { remark, table, type Block } from './blocks';
import { columnsIn } from './table';

export function insulationChapter({ project, locale }: Job): Block[] {
  const { t, quantity } = locale;
  const column = columnsIn(locale);
  const levels = compareInsulation(project).map(({ insulation, draft }) => ({
    name: t(insulationText[insulation]),
    own: insulation === project.insulation,
    loadKw: draft.loads.loadKw.value,
    boilers: draft.boilers,
  }));
  const ownKw = levels.find(({ own }) => own)!.loadKw;
  const bars = levels.map(({ name, own, loadKw }) => ({
    label: name,
    value: loadKw,
    text: quantity(q(loadKw, 'kW')),
    marked: own,
  }));
  return [
    { kind: 'bars', bars },
    table({
      columns: [
        column(buildingText.insulation),
        column(buildingText.heatLoad, 'kW'),
        column(draftText.change, 'pct'),
        column(buildingText.boilers, 'none'),
        column(draftText.installed, 'kW'),
        column(buildingText.reserve, 'pct'),
      ],
      rows: levels.map(({ name, own, loadKw, boilers }) => [
        own ? { value: `${name} (${t(reportText.inThisProject)})`, tone: 'strong' } : name,
        loadKw,
        own || ownKw === 0 ? null : (loadKw / ownKw - 1) * 100,
        boilersText(boilers, locale),
        boilers.totalKw,
        boilers.reservePct,
      ]),
    }),
    remark(t(draftText.whatIfOverrides)),
  ];
}
