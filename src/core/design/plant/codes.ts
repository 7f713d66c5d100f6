import type { BoilerStepCode } from '@/core/design/boilers';
import type { TankStepCode } from '@/core/design/tank';

export type EquipmentStepCode = BoilerStepCode | TankStepCode;
