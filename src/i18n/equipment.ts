import type { EquipmentStepCode } from '@/core/design/plant/codes';
import type { Equipment, EquipmentType, FigureCode } from '@/core/design/plant/equipment';
import type { Quantity } from '@/core/units';

import type { Locale } from './locale';
import type { Phrase } from './phrase';
import { draftStepTitles } from './text/draftDesign';
import { equipmentNames, equipmentReasons, figureNames, plantStepTitles } from './text/equipment';
import { networkStepTitles } from './text/networkDesign';
import { pipeStepTitles } from './text/pipes';
import { plantFormulaTitles } from './text/plantFormulas';
import { describeSteps, type WorkedStep } from './working';

export function equipmentName({ kind }: Pick<Equipment, 'kind'>, { t }: Locale): string {
  return t(equipmentNames[kind]);
}

/** Why the plant has it. */
export function equipmentReason({ kind }: Pick<Equipment, 'kind'>, { t }: Locale): string {
  return t(equipmentReasons[kind]);
}

/** "K1–K4" for all the boilers or tanks; the tag itself for everything else. */
export function tagRange({ kind, tag, count }: Equipment): string {
  const letters = tag.replace(/\d+$/, '');
  return (kind === 'boiler' || kind === 'tank') && count > 1 ? `${letters}1–${letters}${count}` : tag;
}

export function figureText(code: FigureCode, figure: Quantity, locale: Locale): string {
  if (code === 'dn') return `DN${figure.value}`;
  return code === 'kvs' ? `Kvs\u00a0${locale.number(figure.value)}` : locale.quantity(figure);
}

/** A pair is a temperature regime: 80/60 °C. */
const LABELS: Record<EquipmentType, (FigureCode | [FigureCode, FigureCode])[]> = {
  boiler: ['power', ['supply', 'return']],
  pump: ['flow', 'head'],
  expansion: ['volume', 'precharge'],
  safetyValve: ['setting', 'dn'],
  gas: ['gasFlow'],
  separator: ['flow', 'dn'],
  heatExchanger: ['power', ['primaryIn', 'primaryOut'], ['secondaryOut', 'secondaryIn']],
  mixer: ['kvs'],
  manifold: ['heat', ['supply', 'return'], 'dn'],
  radiators: ['heat', ['supply', 'return'], 'dn'],
  tank: ['volume', 'coil'],
};

/** What one unit is ordered by, in up to three short lines. Empty where it is not sized. */
export function equipmentLabel({ type, figures, capacities, need }: Equipment, locale: Locale): string[] {
  if (capacities.length === 0 && need === null) return [];
  return LABELS[type].flatMap((line) => {
    if (typeof line === 'string') return figures[line] ? figureText(line, figures[line], locale) : [];
    const [hot, cool] = line.map((code) => figures[code]);
    return hot && cool ? `${locale.number(hot.value, 1)}/${locale.quantity(cool)}` : [];
  });
}

/** "4 × 60 kW · 80/60 °C" */
export function equipmentSummary(equipment: Equipment, locale: Locale): string {
  const label = equipmentLabel(equipment, locale).join(' · ');
  return label && equipment.count > 1 ? `${locale.number(equipment.count)}\u00a0×\u00a0${label}` : label;
}

/** Every figure, as the rows of a data sheet. */
export function equipmentFigures(
  { figures }: Equipment,
  locale: Locale,
): { code: FigureCode; name: string; value: string }[] {
  return (Object.entries(figures) as [FigureCode, Quantity][]).map(([code, figure]) => ({
    code,
    name: locale.t(figureNames[code]),
    value: figureText(code, figure, locale),
  }));
}

const STEP_TITLES: Record<EquipmentStepCode, Phrase> = {
  ...draftStepTitles,
  ...pipeStepTitles,
  ...networkStepTitles,
  ...plantFormulaTitles,
  ...plantStepTitles,
};

export function equipmentSteps(equipment: Equipment, locale: Locale): WorkedStep[] {
  return describeSteps(equipment.steps(), STEP_TITLES, locale);
}
