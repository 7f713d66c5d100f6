import type { BoilerStepCode } from '@/core/design/boilers';
import type { NetworkStepCode } from '@/core/design/network/criticalPath';
import type { Finding, MissingInput } from '@/core/design/results';
import type { TankStepCode } from '@/core/design/tank';
import type { ExchangerStepCode } from '@/core/formulas/exchanger';
import type { VesselStepCode } from '@/core/formulas/expansionVessel';
import type { MixingStepCode } from '@/core/formulas/mixing';
import type { PumpStepCode } from '@/core/formulas/pump';
import type { SafetyValveStepCode } from '@/core/formulas/safetyValve';
import type { SeparatorStepCode } from '@/core/formulas/separator';
import type { ValveStepCode } from '@/core/formulas/valve';

export type PlantFormulaStepCode =
  | PumpStepCode
  | VesselStepCode
  | SafetyValveStepCode
  | ExchangerStepCode
  | SeparatorStepCode
  | MixingStepCode
  | 'gasFlow';

// prettier-ignore
export type PlantStepCode =
  | 'oneBoilerOut' | 'oneOutShare' | 'boilerComponents' | 'coilComponents' | 'recirculationValves' | 'circuitFlow' | 'plantRoomDrop' | 'circuitHead'
  | 'circuitHeat' | 'primaryFlow' | 'secondaryFlow' | 'flowAtDuty' | 'secondaryReturn' | 'separatorFlow' | 'exchangerDuty'
  | 'exchangerWithMargin' | 'pipeWater' | 'loopWater' | 'radiatorWater' | 'extraWater' | 'boilerWater' | 'headerWater' | 'coilWater' | 'systemVolume' | 'hottestWater' | 'chosenVessel'
  | 'chosenTapVessel' | 'chosenSetting' | 'chosenKvs' | 'lowestPressure' | 'coldWaterPressure';

export type EquipmentStepCode =
  BoilerStepCode | TankStepCode | PlantFormulaStepCode | ValveStepCode | NetworkStepCode | PlantStepCode;

// prettier-ignore
export type PlantFindingCode =
  | 'capacityShort' | 'capacityLarge'
  | 'boilerReturnTooWarm' | 'tooCoolForFloor' | 'tooCoolForRadiators' | 'tooCoolForTank' | 'exchangerCrosses'
  | 'primaryFlowShort' | 'glycolFreezes' | 'headerBeyondSeries' | 'mixerBeyondSeries' | 'coilsNeedMoreFlow'
  | 'boilersOverRated' | 'partsOverRated' | 'partsNeedRating' | 'noValveHighEnough' | 'valveTooLow' | 'pressureInvalid'
  | 'tapPressureTooHigh' | 'tankNeedsRating' | 'tankValveTooLow';

// prettier-ignore
export type PlantCureCode =
  | 'resetCapacity' | 'resetValve' | 'suggestedReturn' | 'suggestedTemperatures' | 'closerApproach' | 'usualRadiatorWater'
  | 'setGlycol' | 'useWater' | 'useExchanger' | 'moveToRoof' | 'setPartsRating' | 'reduceColdWater'
  | 'reheatAtCoils';

export type PlantFinding = Finding<PlantFindingCode, PlantCureCode>;

export type PlantMissingCode = 'noFloorLoops' | 'noRadiators' | 'noCircuits';
export type PlantMissing = MissingInput<PlantMissingCode>;
