import { fluidProperties } from '@/core/formulas/fluid';
import {
  authorityStep,
  CV_PER_KV,
  KVS_SERIES,
  kvStep,
  MIN_AUTHORITY,
  valveAuthority,
  valveDropKpa,
  valveDropStep,
} from '@/core/formulas/valve';
import { positive } from '@/core/numberRule';
import { exceeds, smallestCovering } from '@/core/tolerance';
import { q, type Quantity } from '@/core/units';
import { step } from '@/core/working';

import { acceptsFluid, DROP_KPA, FLOW_M3H, FLUID_INPUTS, fluidOf, TEMPERATURE_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import type { ResultTable } from './pictures';
import type { Worksheet } from './worksheet';

export const VALVE_DROP_KPA = { ...positive('kPa', 100_000), usual: [1, 300] } as const;

export const VALVE_INPUTS = { kvs: positive('kv', 1e7), circuitKpa: DROP_KPA };
export const VALVE_OUTPUTS = { kv: 'kv', kvs: 'kv', valveKpa: 'kPa', authority: 'none' } as const;

export interface ValveDuty {
  flowM3h: number;
  pressureDropKpa: number;
  densityKgM3: number;
  kvs: number | undefined;
  /** Of the circuit that the valve controls, without the valve. */
  circuitKpa: number | undefined;
}

function kvsTable({ flowM3h, densityKgM3, circuitKpa }: ValveDuty, chosen: number): ResultTable {
  const series = [...new Set([...KVS_SERIES, chosen])].sort((a, b) => a - b);
  const at = series.indexOf(chosen);
  const columns = [
    { name: 'valveKpa', unit: 'kPa' },
    { name: 'authority', unit: 'none' },
  ] as const;
  return {
    first: 'kvs',
    columns: columns.slice(0, circuitKpa === undefined ? 1 : 2),
    rows: series.slice(Math.max(0, at - 2), at + 3).map((kvs) => {
      const dropKpa = valveDropKpa(flowM3h, kvs, densityKgM3);
      const cells = circuitKpa === undefined ? [dropKpa] : [dropKpa, valveAuthority(dropKpa, circuitKpa)];
      return { name: q(kvs, 'kv'), cells, marked: kvs === chosen };
    }),
  };
}

/** The Kv needed, the valve of the standard series that covers it, and how that valve then behaves. */
export function workValve(
  sheet: Worksheet<keyof typeof VALVE_INPUTS, keyof typeof VALVE_OUTPUTS>,
  duty: ValveDuty,
): Quantity {
  const { flowM3h, densityKgM3, circuitKpa } = duty;
  const Kv = sheet.take('kv', kvStep(flowM3h, duty.pressureDropKpa, densityKgM3));
  const listed = smallestCovering(KVS_SERIES, Kv.value);
  const Kvs = sheet.typedOr('kvs', duty.kvs, listed === null ? undefined : step('kvs', null, {}, q(listed, 'kv')));
  if (!Kvs) return Kv;

  const drop = sheet.take('valveKpa', valveDropStep(flowM3h, Kvs.value, densityKgM3));
  if (exceeds(Kv.value, Kvs.value)) sheet.note('valveTooSmall', { drop, wanted: q(duty.pressureDropKpa, 'kPa') });
  sheet.table = kvsTable(duty, Kvs.value);
  if (circuitKpa === undefined) return Kv;
  const authority = sheet.take('authority', authorityStep(drop.value, circuitKpa));
  if (exceeds(MIN_AUTHORITY, authority.value)) {
    const enough = KVS_SERIES.filter(
      (kvs) => valveAuthority(valveDropKpa(flowM3h, kvs, densityKgM3), circuitKpa) >= MIN_AUTHORITY,
    ).at(-1);
    const cure = enough === undefined ? undefined : ({ input: 'kvs', value: enough } as const);
    sheet.warn('lowAuthority', { authority, least: MIN_AUTHORITY }, { cure });
  }
  return Kv;
}

export const valve = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        flowM3h: { ...FLOW_M3H, example: 2.5 },
        pressureDropKpa: { ...VALVE_DROP_KPA, example: 19.62 },
        circuitKpa: VALVE_INPUTS.circuitKpa,
      },
    ),
    kvs: VALVE_INPUTS.kvs,
    ...FLUID_INPUTS,
    tempC: { ...TEMPERATURE_C, group: 'fluid', assumed: 20 },
  },
  outputs: { ...VALVE_OUTPUTS, cv: 'none' },
  answer: ['kv'],
  figures: ['kvs', 'valveKpa', 'authority'],
  calculate(values, sheet) {
    const { flowM3h, pressureDropKpa, tempC } = values;
    const fluid = fluidOf(values);
    if (!acceptsFluid(sheet, fluid, tempC, 'tempC')) return;
    sheet.ask({ flowM3h, pressureDropKpa });
    if (flowM3h === undefined || pressureDropKpa === undefined) return;
    const Kv = workValve(sheet, {
      ...values,
      flowM3h,
      pressureDropKpa,
      densityKgM3: fluidProperties(fluid, tempC).densityKgM3,
    });
    sheet.beginDetail();
    sheet.work('cv', `${CV_PER_KV} × {Kv}`, { Kv }, CV_PER_KV * Kv.value);
  },
});
