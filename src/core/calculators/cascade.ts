import { fewestBoilers, MAX_USUAL_BOILERS, RESERVE_FACTOR, reservePct } from '@/core/formulas/cascade';
import { sizeUnits } from '@/core/formulas/unitSizing';
import { BASIS_RULES } from '@/core/project/basis';
import { HOT_WATER_MODES, PROJECT_RULES } from '@/core/project/project';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step } from '@/core/working';

import { LOAD_KW } from './commonInputs';
import { calculator, sharing } from './declaration';

export const cascade = calculator({
  inputs: {
    loadKw: { ...LOAD_KW, quick: true, example: 120 },
    marginPct: { unit: 'pct', min: 0, max: 200, assumed: Math.round((RESERVE_FACTOR - 1) * 100), usual: [0, 30] },
    reheatKw: LOAD_KW,
    hotWater: { options: HOT_WATER_MODES, assumed: 'priority', applies: (known) => known.reheatKw !== undefined },
    ...sharing(
      { group: 'units' },
      {
        count: PROJECT_RULES.boilerCountOverride,
        unitKw: BASIS_RULES.boilerSizesKw,
        sizesKw: { list: 'boilerSizesKw' },
      },
    ),
  },
  outputs: { needKw: 'kW', withMarginKw: 'kW', count: 'none', unitKw: 'kW', totalKw: 'kW', reservePct: 'pct' },
  answer: ['unitKw'],
  times: 'count',
  figures: ['totalKw', 'reservePct'],
  calculate(values, sheet) {
    const { loadKw, reheatKw, marginPct, sizesKw } = values;
    if (loadKw === undefined) return sheet.ask({ loadKw });
    const both = { Qh: q(loadKw, 'kW'), Qt: q(reheatKw ?? 0, 'kW') };
    const Q =
      reheatKw === undefined
        ? both.Qh
        : values.hotWater === 'priority'
          ? sheet.work('needKw', 'max({Qh}; {Qt})', both, Math.max(loadKw, reheatKw))
          : sheet.work('needKw', '{Qh} + {Qt}', both, loadKw + reheatKw);
    const margin = q(marginPct, 'pct');
    const Qr = sheet.work('withMarginKw', '{Q} × (1 + {m} / 100)', { Q, m: margin }, Q.value * (1 + marginPct / 100));

    const Pmax = q(values.unitKw ?? sizesKw.at(-1)!, 'kW');
    const { count } = sizeUnits(Qr.value, sizesKw, { size: values.unitKw });
    const n = sheet.typedOr('count', values.count, step('count', 'ceil({Qr} / {Pmax})', { Qr, Pmax }, q(count)));
    const { size } = sizeUnits(Qr.value, sizesKw, { count: n.value });
    const P = sheet.typedOr('unitKw', values.unitKw, step('unitKw', null, {}, q(size, 'kW')));
    const total = sheet.work('totalKw', '{n} × {P}', { n, P }, n.value * P.value);
    const boilers = { count: n.value, size: P.value };
    const reserve = sheet.work('reservePct', '({Pt} / {Q} − 1) × 100', { Pt: total, Q }, reservePct(boilers, Q.value));

    const fewer = fewestBoilers(Q.value, Pmax.value);
    const suggested = { cure: { input: 'count', value: null } } as const;
    if (exceeds(Q.value, total.value))
      sheet.warn('boilersShort', { total, need: Q, short: q(Q.value - total.value, 'kW') }, suggested);
    else if (exceeds(Qr.value, total.value)) sheet.note('lowReserve', { reserve, margin }, suggested);
    else if (fewer.count < n.value && values.count === undefined) {
      const params = { count: fewer.count, size: q(fewer.size, 'kW'), reserve: q(reservePct(fewer, Q.value), 'pct') };
      sheet.note('fewerBoilersCover', params, { cure: { input: 'count', value: fewer.count } });
    }
    if (n.value > MAX_USUAL_BOILERS) sheet.warn('manyBoilers', { count: n.value, limit: MAX_USUAL_BOILERS });

    sheet.beginDetail();
    const bars = [
      { name: reheatKw === undefined ? 'loadKw' : 'needKw', quantity: Q },
      { name: 'withMarginKw', quantity: Qr },
      { name: 'totalKw', quantity: total, chosen: true },
    ];
    sheet.picture = { kind: 'bars', bars };
  },
});
