import type { DesignMissing } from '@/core/design/design';
import type { CircuitKey } from '@/core/design/network/types';
import type { Overridable } from '@/core/design/results';

import { boilerEquipment, boilerPump, gasSupply, unsizedTankInputs } from './boilerRoom';
import { designCircuit, type CircuitPlant } from './circuits';
import { EQUIPMENT_TYPES, type Equipment } from './equipment';
import { designHeader } from './header';
import { hotWaterEquipment } from './hotWater';
import { regulationsFor, type Regulation } from './regulations';
import type { PlantInputs } from './sizing';
import { coldWaterBar } from './tapPressure';
import { designWater, type Water } from './water';
import { designWaterBodies } from './waterBodies';
import { allFaults, checkGlycol, checkWater } from './waterChecks';

/** The plant room as a whole. What belongs to one piece of equipment is on that piece. */
export interface Plant {
  water: Water;
  circuits: Record<CircuitKey, CircuitPlant | null>;
  /** Null where the flow is not known. */
  header: { primaryDn: number | null; secondaryDn: number | null };
  tankCircuit: { dn: number | null };
  coldWaterBar: Overridable;
  regulations: Regulation[];
}

const KIND_ORDER = new Map(Object.keys(EQUIPMENT_TYPES).map((kind, index) => [kind, index]));

const NO_CIRCUITS: DesignMissing = { code: 'noCircuits', params: {}, at: { screen: 'draft', field: 'ufhEnabled' } };

export function designPlant(inputs: PlantInputs): { plant: Plant; equipment: Equipment[] } {
  const water = designWater(inputs);
  const faults = checkWater(inputs, water);
  const ufh = designCircuit(inputs, 'ufh', water, faults);
  const radiators = designCircuit(inputs, 'radiators', water, faults);

  const stoppedBy = [...new Set([...ufh.stoppedBy, ...radiators.stoppedBy])];
  const unheated = !ufh.plant && !radiators.plant && stoppedBy.length === 0;
  const missing = [...(unheated ? [NO_CIRCUITS] : []), ...unsizedTankInputs(inputs)];
  const { equipment: transfer, ...header } = designHeader(inputs, water, {
    faults: allFaults(faults),
    findings: stoppedBy,
    missing,
  });
  const bodies = designWaterBodies(inputs, water, { findings: [...stoppedBy, ...checkGlycol(inputs)], missing });

  const equipment = [
    ...boilerEquipment(inputs, water, [...allFaults(faults), ...bodies.boilerFindings]),
    boilerPump(inputs, water, faults),
    gasSupply(inputs),
    ...transfer,
    ...bodies.equipment,
    ...ufh.equipment,
    ...radiators.equipment,
    ...hotWaterEquipment(inputs, water, faults),
  ].sort((a, b) => KIND_ORDER.get(a.kind)! - KIND_ORDER.get(b.kind)! || a.number - b.number);

  const plant = {
    water,
    circuits: { ufh: ufh.plant, radiators: radiators.plant },
    header,
    tankCircuit: { dn: equipment.find(({ kind }) => kind === 'pump:tank')?.figures.dn?.value ?? null },
    coldWaterBar: coldWaterBar(inputs),
    regulations: regulationsFor(inputs),
  };
  return { plant, equipment };
}
