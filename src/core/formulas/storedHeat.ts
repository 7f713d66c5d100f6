import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

const WATER_KJ_PER_L_K = 4.186;
export const STORE_C = 60;
export const COLD_WATER_C = 10;

/** Heat that warms a tank of water: V × 4.186 × (store − cold) / 3600. */
export function storedEnergyKwh(volumeL: number, storeC = STORE_C, coldC = COLD_WATER_C): number {
  return (volumeL * WATER_KJ_PER_L_K * (storeC - coldC)) / 3600;
}

export function reheatMinutes(energyKwh: number, coilKw: number): number {
  return (energyKwh / coilKw) * 60;
}

export function reheatPowerKw(energyKwh: number, reheatMin: number): number {
  return (energyKwh / reheatMin) * 60;
}

export function storedEnergyStep(volumeL: number, storeC = STORE_C, coldC = COLD_WATER_C): Step<'storedEnergy'> {
  return step(
    'storedEnergy',
    `{V} × ${WATER_KJ_PER_L_K} × ({Ts} − {Tc}) / 3600`,
    { V: q(volumeL, 'L'), Ts: q(storeC, 'C'), Tc: q(coldC, 'C') },
    q(storedEnergyKwh(volumeL, storeC, coldC), 'kWh'),
  );
}

export function reheatMinutesStep(energyKwh: number, coilKw: number): Step<'reheatMinutes'> {
  const terms = { E: q(energyKwh, 'kWh'), Pc: q(coilKw, 'kW') };
  return step('reheatMinutes', '{E} / {Pc} × 60', terms, q(reheatMinutes(energyKwh, coilKw), 'min'));
}

export function reheatPowerStep(energyKwh: number, reheatMin: number): Step<'reheatPower'> {
  const terms = { E: q(energyKwh, 'kWh'), t: q(reheatMin, 'min') };
  return step('reheatPower', '{E} / {t} × 60', terms, q(reheatPowerKw(energyKwh, reheatMin), 'kW'));
}
