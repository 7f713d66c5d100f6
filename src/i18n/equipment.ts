import type { EquipmentStepCode } from '@/core/design/plant/codes';
import type { Equipment, EquipmentType, FigureCode } from '@/core/design/plant/equipment';
import type { Quantity } from '@/core/units';

import type { Locale } from './locale';
import { regimeText, timesText } from './names';
import type { Phrase } from './phrase';
import { draftStepTitles } from './text/draftDesign';
import { equipmentNames, equipmentReasons, figureNames, plantStepTitles, regimeNames } from './text/equipment';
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

export function figureText(code: FigureCode, figure: Quantity, locale: Locale): string {
  if (code === 'dn') return `DN${figure.value}`;
  return code === 'kvs' ? `Kvs\u00a0${locale.number(figure.value)}` : locale.quantity(figure);
}

type Regime = keyof typeof regimeNames;

/** Two temperatures that are written as one: 80/60 °C. */
const REGIMES: Record<Regime, [FigureCode, FigureCode]> = {
  regime: ['supply', 'return'],
  primary: ['primaryIn', 'primaryOut'],
  secondary: ['secondaryOut', 'secondaryIn'],
};
const isRegime = (line: FigureCode | Regime): line is Regime => line in REGIMES;

const LABELS: Record<EquipmentType, (FigureCode | Regime)[]> = {
  boiler: ['power', 'regime'],
  pump: ['flow', 'head'],
  expansion: ['volume', 'precharge'],
  safetyValve: ['setting', 'dn'],
  gas: ['gasFlow'],
  separator: ['flow', 'dn'],
  heatExchanger: ['power', 'primary', 'secondary'],
  mixer: ['kvs'],
  manifold: ['heat', 'regime', 'dn'],
  radiators: ['heat', 'regime', 'dn'],
  tank: ['volume', 'coil'],
};

/** What one unit is ordered by: up to three figures, the main one first. Empty where it is not sized. */
export function equipmentRatings(
  { type, figures, capacities, need }: Equipment,
  locale: Locale,
): { label: string; value: string }[] {
  if (capacities.length === 0 && need === null) return [];
  return LABELS[type].flatMap((line) => {
    if (!isRegime(line)) {
      const figure = figures[line];
      return figure ? { label: locale.t(figureNames[line]), value: figureText(line, figure, locale) } : [];
    }
    const [hot, cool] = REGIMES[line].map((code) => figures[code]);
    if (!hot || !cool) return [];
    return { label: locale.t(regimeNames[line]), value: regimeText(hot.value, cool.value, locale) };
  });
}

/** The ratings alone, as the short lines of a label. */
export function equipmentLabel(equipment: Equipment, locale: Locale): string[] {
  return equipmentRatings(equipment, locale).map(({ value }) => value);
}

/** "4 × 60 kW · 80/60 °C" */
export function equipmentSummary(equipment: Equipment, locale: Locale): string {
  const label = equipmentLabel(equipment, locale).join(' · ');
  return label && equipment.count > 1 ? timesText(equipment.count, label, locale) : label;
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
