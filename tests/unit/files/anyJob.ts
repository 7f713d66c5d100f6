import fc from 'fast-check';

import { PROJECT_RULES } from '@/core/project/project';

import { fullJob } from '../../support/fullJob';

export const anyText = fc.string({ unit: 'binary', maxLength: 40 });
const within = ({ min, max }) => fc.option(fc.double({ min, max, noNaN: true }));

/** `fullJob` in any size, with any text and figures of many digits. */
export const anyJob = fc
  .record({
    floors: fc.integer({ min: 1, max: 30 }),
    flats: fc.integer({ min: 1, max: 12 }),
    areaM2: fc.double({ min: 40, max: 400, noNaN: true }),
    name: anyText.map((text) => `A${text}`),
    client: anyText,
    notes: anyText,
    provinceCode: fc.constantFrom('06', '07', '25', '35'),
    insulation: fc.constantFrom('none', 'old', 'current'),
    exchangerEnabled: fc.boolean(),
    indoorTempC: within(PROJECT_RULES.indoorTempC),
    coilKw: within(PROJECT_RULES.coilKw),
  })
  .map(fullJob);
