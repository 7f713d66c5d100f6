import { compareInsulation } from '@/core/design/draft';
import { withOneBoilerOut } from '@/core/design/plant/boilerRoom';
import { findEquipment } from '@/core/design/plant/equipment';
import { buildingTotals } from '@/core/project/building';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import { equipmentName, equipmentSummary } from '@/i18n/equipment';
import { boilersText, regimeText, tanksText } from '@/i18n/names';
import type { Phrase } from '@/i18n/phrase';
import { dotted } from '@/i18n/strings';
import { buildingText, insulationText } from '@/i18n/text/building';
import { statusText } from '@/i18n/text/common';
import { draftText } from '@/i18n/text/draft';
import { figureNames } from '@/i18n/text/equipment';
import { firmText } from '@/i18n/text/firm';
import { paperText, reportText } from '@/i18n/text/papers';
import { plantText } from '@/i18n/text/plantSettings';
import { reportSectionNames } from '@/i18n/text/reportSections';

import { heading, present, remark, type Bar, type Block, type Fact } from './blocks';
import { missingNotices, openWarnings, signatures } from './paper';

function headlineFacts({ project, design, locale }: Job): Fact[] {
  const { t, quantity } = locale;
  const { loads, boilers, tank, climate } = design;
  const specific = q((loads.loadKw.value * 1000) / buildingTotals(project.apartments).areaM2, 'Wm2');
  const needL = tank?.size?.needL;
  return present<Fact>(
    {
      label: t(buildingText.heatLoad),
      value: quantity(q(loads.loadKw.value, 'kW')),
      note:
        loads.loadKw.override === null
          ? t(reportText.outdoors, { specific, outdoor: q(climate.outdoorC, 'C') })
          : t(reportText.typedLoad, { calculated: q(loads.loadKw.calculated, 'kW') }),
    },
    {
      label: t(buildingText.boilers),
      value: boilersText(boilers, locale),
      note:
        tank && !tank.size
          ? t(draftText.heatingOnly)
          : t(reportText.reserve, { reserve: q(boilers.reservePct, 'pct') }),
    },
    tank && {
      label: t(buildingText.tanks),
      value: tanksText(tank, locale),
      note: needL ? t(reportText.tankNeed, { need: q(needL, 'L') }) : undefined,
    },
  );
}

function powerBars({ design: { boilers }, locale }: Job): Bar[] {
  const bar = (label: Phrase, kw: number, marked = false): Bar => ({
    label: locale.t(label),
    value: kw,
    text: locale.quantity(q(kw, 'kW')),
    marked,
  });
  return present(
    bar(buildingText.heatLoad, boilers.heatingKw),
    boilers.reheatKw > 0 && bar(draftText.reheatPower, boilers.reheatKw),
    bar(draftText.installed, boilers.totalKw, true),
    boilers.count.value > 1 && bar(figureNames.oneOutPower, withOneBoilerOut(boilers).kw),
  );
}

function insulatedFact({ project, locale }: Job): Fact | null {
  if (project.insulation === 'current') return null;
  const { loads, boilers } = compareInsulation(project).find(({ insulation }) => insulation === 'current')!.draft;
  const value = dotted(locale.quantity(q(loads.loadKw.value, 'kW')), boilersText(boilers, locale));
  return { label: locale.t(reportText.ifInsulated), value };
}

function systemFacts({ project, design, locale }: Job): Fact[] {
  const { t, quantity } = locale;
  const { climate, emitters, plant, equipment } = design;
  const sized = (key: string): Fact | null => {
    const item = findEquipment(equipment, key);
    if (!item || item.status === 'disabled') return null;
    return { label: equipmentName(item, locale), value: equipmentSummary(item, locale) || '–' };
  };
  const { ufh, radiators } = emitters;
  return present<Fact>(
    {
      label: t(reportText.temperatures),
      value: `${quantity(q(climate.outdoorC, 'C'))} / ${quantity(q(climate.indoorC, 'C'))}`,
      note: t(buildingText.zone, { zone: climate.place.zone }),
    },
    { label: t(buildingText.insulation), value: t(insulationText[project.insulation]) },
    {
      label: t(plantText.regime),
      value: regimeText(plant.water.boilerSupplyC.value, plant.water.boilerReturnC.value, locale),
    },
    ufh && {
      label: t(draftText.ufh),
      value: dotted(quantity(q(ufh.heatKw, 'kW')), regimeText(ufh.supplyC, ufh.returnC, locale)),
      note: dotted(t(reportText.loops, { count: ufh.terminals }), quantity(q(ufh.lengthM, 'm'))),
    },
    radiators && {
      label: t(draftText.radiators),
      value: dotted(quantity(q(radiators.heatKw, 'kW')), regimeText(radiators.supplyC, radiators.returnC, locale)),
      note: dotted(t(reportText.radiators, { count: radiators.terminals }), quantity(q(radiators.lengthM, 'm'))),
    },
    ...['pump:ufh', 'pump:radiators', 'separator', 'heatExchanger', 'expansion:main', 'gas'].map(sized),
  );
}

/** Missing data and open warnings show here even where their chapter is left out. */
function standing(job: Job): Block[] {
  const { t } = job.locale;
  const count = openWarnings(job).length;
  const missing = missingNotices(job);
  if (count === 0 && missing.length === 0)
    return [{ kind: 'notice', tone: 'ok', title: t(reportText.allWell), text: '' }];
  const where = job.leftOut.includes('warnings')
    ? ''
    : t(reportText.seeChapter, { chapter: t(reportSectionNames.warnings) });
  return present<Block>(
    ...missing,
    count > 0 && {
      kind: 'notice',
      tone: 'warning',
      title: t(statusText.warning),
      text: `${t(reportText.openWarnings, { count })} ${where}`,
    },
  );
}

export function summaryPage(job: Job): Block[] {
  const { t } = job.locale;
  const sections = job.leftOut.map((section) => t(reportSectionNames[section])).join(', ');
  return present<Block>(
    { kind: 'plate', facts: headlineFacts(job) },
    { kind: 'bars', bars: powerBars(job) },
    heading(t(reportText.system)),
    {
      kind: 'facts',
      facts: present(...systemFacts(job), !job.leftOut.includes('insulation') && insulatedFact(job)),
      across: 3,
    },
    ...standing(job),
    { kind: 'contents', title: t(reportText.contents) },
    sections && remark(t(reportText.leftOut, { sections })),
    signatures({ label: t(firmText.engineer), value: job.firm.engineer }, { label: t(paperText.checkedBy), value: '' }),
    { kind: 'endOfSummary' },
  );
}
