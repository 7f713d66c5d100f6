import { PLANT_RULES, plantValue, type PlantAssumption, type PlantNumber } from '@/core/project/plant';
import type { Project } from '@/core/project/project';

import type { EquipmentKind } from './equipment';
import type { Plant } from './plant';

/** Whether a number plays any part in this project's plant. */
export function isInUse(project: Project, field: PlantNumber): boolean {
  switch (field) {
    case 'approachK':
    case 'exchangerDropKpa':
    case 'exchangerUWm2K':
      return project.exchangerEnabled;
    case 'glycolPct':
      return project.plant.fluid !== 'water';
    case 'coilDeltaTK':
    case 'coilDropKpa':
    case 'coilWaterPct':
    case 'coldWaterBar':
      return project.tankEnabled;
    case 'recirculationPct':
    case 'recirculationDeltaTK':
    case 'recirculationDropKpa':
      return project.tankEnabled && project.plant.recirculation;
    default:
      return true;
  }
}

const isAssumption = (field: PlantNumber): field is PlantAssumption => 'assumed' in PLANT_RULES[field];

/** What a number is while nothing is typed; null for an assumption, which its rule states. */
export function calculatedValue({ water, coldWaterBar }: Plant, field: PlantNumber): number | null {
  if (isAssumption(field)) return null;
  return (field === 'coldWaterBar' ? coldWaterBar : water[field]).calculated;
}

/** The numbers that the plant was sized with, for a report's list of assumptions. */
export function numbersInUse(project: Project, plant: Plant): { field: PlantNumber; value: number; typed: boolean }[] {
  return (Object.keys(PLANT_RULES) as PlantNumber[])
    .filter((field) => isInUse(project, field))
    .map((field) => ({
      field,
      value: isAssumption(field)
        ? plantValue(project.plant, field)
        : (project.plant[field] ?? calculatedValue(plant, field)!),
      typed: project.plant[field] !== null,
    }));
}

const BOILER_WATER = ['boilerSupplyC', 'boilerReturnC'] as const;
const VALVES = ['fittingsDropKpa', 'exchangerDropKpa'] as const;

/** The plant's numbers that each kind of equipment rests on most directly. */
export const RESTS_ON: Record<EquipmentKind, readonly PlantNumber[]> = {
  boiler: [...BOILER_WATER, 'boilerRatingBar'],
  'pump:boiler': [...BOILER_WATER, 'boilerDropKpa', ...VALVES, 'plantRunM'],
  'expansion:boiler': ['boilerWaterLkW', 'maxWaterC'],
  'safetyValve:boiler': ['boilerRatingBar', 'partsRatingBar'],
  gas: ['gasEfficiencyPct'],
  separator: BOILER_WATER,
  heatExchanger: [...BOILER_WATER, 'approachK', 'exchangerUWm2K', 'exchangerDropKpa'],
  'expansion:primary': ['boilerWaterLkW', 'maxWaterC'],
  'expansion:main': ['maxWaterC', 'glycolPct', 'boilerWaterLkW', 'headerWaterLkW', 'coilWaterPct', 'extraWaterL'],
  'safetyValve:secondary': ['partsRatingBar'],
  'pump:ufh': VALVES,
  'mixer:ufh': ['mixerDropKpa', 'boilerSupplyC'],
  'manifold:ufh': [],
  'pump:radiators': VALVES,
  'mixer:radiators': ['mixerDropKpa', 'boilerSupplyC'],
  radiators: [],
  tank: [],
  'pump:tank': ['coilDeltaTK', 'coilDropKpa', ...VALVES, 'plantRunM'],
  'pump:recirculation': ['recirculationPct', 'recirculationDeltaTK', 'recirculationDropKpa'],
  'expansion:potable': ['coldWaterBar'],
  'safetyValve:tank': ['coldWaterBar'],
};
