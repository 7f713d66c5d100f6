import { PIPE_SERIES_IDS } from '@/core/data/pipes';
import { flowStep, USUAL_DELTA_TK } from '@/core/formulas/flow';
import { fluidProperties, glycolFlowFactor, type FluidProperties } from '@/core/formulas/fluid';
import { gradientPaM, litresPerMetre, pipeDropStep, velocityMs } from '@/core/formulas/friction';
import { USUAL_GRADIENT_PA_M } from '@/core/formulas/pump';
import { positive } from '@/core/numberRule';
import { atLeast } from '@/core/tolerance';
import { q } from '@/core/units';

import { acceptsFluid, DELTA_TK, FLOW_M3H, FLUID_INPUTS, fluidOf, LOAD_KW, TEMPERATURE_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import type { ResultTable } from './pictures';
import {
  BORE_MM,
  MAX_VELOCITY_INPUT,
  PIPE_OUTPUTS,
  ROUGHNESS_INPUT,
  sizesOf,
  workPipe,
  type PipeChoice,
} from './pipeChoice';

/** Sizes on either side of the best one; the rest of a series would only be noise. */
const NEIGHBOURS = 3;

function sizeTable(choice: PipeChoice, flowM3h: number, fluid: FluidProperties): ResultTable {
  const rows = sizesOf(choice)
    .filter(({ boreMm }) => boreMm > 2 * choice.roughnessMm)
    .map((size) => ({
      name: size.label,
      cells: [size.boreMm, velocityMs(flowM3h, size.boreMm), gradientPaM(flowM3h, size, fluid)],
    }));
  const best = rows.findIndex(
    ({ cells }) => atLeast(choice.maxVelocityMs, cells[1]!) && atLeast(choice.maxGradientPaM, cells[2]!),
  );
  const shown = 2 * NEIGHBOURS + 1;
  const from = Math.max(0, Math.min(best < 0 ? rows.length : best - NEIGHBOURS, rows.length - shown));
  return {
    first: 'size',
    columns: [
      { name: 'innerDiameterMm', unit: 'mm' },
      { name: 'velocityMs', unit: 'ms' },
      { name: 'gradientPaM', unit: 'PaM' },
    ],
    rows: rows.map((row, index) => ({ ...row, marked: index === best })).slice(from, from + shown),
  };
}

export const pipe = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        flowM3h: { ...FLOW_M3H, replaces: 'loadKw' },
        loadKw: { ...LOAD_KW, example: 60 },
        deltaTK: {
          ...DELTA_TK,
          assumed: USUAL_DELTA_TK,
          usual: [3, 40],
          applies: (known) => known.loadKw !== undefined,
        },
        series: { options: PIPE_SERIES_IDS, assumed: 'steel' },
      },
    ),
    ...sharing(
      { group: 'limits' },
      {
        maxVelocityMs: MAX_VELOCITY_INPUT,
        maxGradientPaM: { ...positive('PaM', 100_000), assumed: USUAL_GRADIENT_PA_M, usual: [30, 500] },
      },
    ),
    ...sharing(
      { group: 'pipework' },
      {
        innerDiameterMm: BORE_MM,
        roughnessMm: ROUGHNESS_INPUT,
        lengthM: { ...positive('m', 100_000), detail: true },
        zeta: { unit: 'none', min: 0, max: 100_000, assumed: 0, detail: true },
      },
    ),
    ...FLUID_INPUTS,
    tempC: { ...TEMPERATURE_C, group: 'fluid', assumed: 70 },
  },
  outputs: {
    flowM3h: 'm3h',
    ...PIPE_OUTPUTS,
    dropKpa: 'kPa',
    contentL: 'L',
  },
  answer: ['size', 'gradientPaM'],
  figures: ['velocityMs', 'gradientPaM', 'flowM3h'],
  calculate(values, sheet) {
    const { loadKw, tempC, lengthM } = values;
    const fluid = fluidOf(values);
    if (!acceptsFluid(sheet, fluid, tempC, 'tempC')) return;
    const fromLoad =
      loadKw === undefined ? undefined : flowStep(loadKw, values.deltaTK, glycolFlowFactor(fluid, tempC));
    const flowM3h = sheet.typedOr('flowM3h', values.flowM3h, fromLoad)?.value;
    if (flowM3h === undefined) return sheet.ask({ flowM3h });

    const properties = fluidProperties(fluid, tempC);
    const bore = workPipe(sheet, values, flowM3h, properties);
    if (!bore) return;
    sheet.table = sizeTable(values, flowM3h, properties);

    sheet.beginDetail();
    if (lengthM === undefined) return values.zeta > 0 ? sheet.ask({ lengthM }) : undefined;
    sheet.take('dropKpa', pipeDropStep(flowM3h, bore, properties, lengthM, values.zeta));
    const terms = { D: q(bore.boreMm, 'mm'), L: q(lengthM, 'm') };
    sheet.work('contentL', 'π × {D}² / 4000 × {L}', terms, litresPerMetre(bore.boreMm) * lengthM);
  },
});
