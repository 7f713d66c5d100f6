import fc from 'fast-check';

import { PIPE_SERIES } from '@/core/data/pipes';
import { designOf } from '@/core/design/design';
import { criticalPath, criticalPathSteps, flatValveSteps, trunkPathTo } from '@/core/design/network/criticalPath';
import { flatBalance, flatSegments, trunkSegments } from '@/core/design/network/detail';
import { gradientPaM, velocityMs } from '@/core/formulas/friction';
import { groupsOf, sumOf } from '@/core/lists';
import { networkValue } from '@/core/project/network';

import { expectNear } from '../../support/numbers';
import { expectStepsToHold } from '../../support/steps';
import { anyBuilding, circuitsOf } from './support';

function forEveryCircuit(check) {
  fc.assert(
    fc.property(anyBuilding, (project) => {
      const design = designOf(project);
      for (const circuit of circuitsOf(design)) {
        const { solution } = circuit;
        const flats = project.apartments.map((_, flat) => flatBalance(solution, flat)).filter(Boolean);
        const segments = [...trunkSegments(solution), ...flats.flatMap(flatSegments)];
        check({ project, design, circuit, solution, flats, segments });
      }
    }),
    { numRuns: 40 },
  );
}

/** Each way from the plant room to a loop or radiator. */
function pathsOf(solution, flats) {
  return flats.flatMap((flat) => {
    const { mains, riser } = trunkPathTo(solution, flat.flat);
    return flat.manifolds.flatMap(({ feed, terminals }) =>
      terminals.map((end) => ({
        flat,
        end,
        segments: [...mains, ...riser, flat.branch, feed, end.lead].filter(Boolean),
      })),
    );
  });
}

const worst = (values) => values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

test('flow balances at every tee: each segment carries exactly the terminals behind it', () => {
  forEveryCircuit(({ design, circuit, solution, flats, segments }) => {
    const passing = pathsOf(solution, flats).flatMap(({ end, segments: along }) =>
      along.map(({ key }) => ({ key, flowM3h: end.terminal.flowLh / 1000 })),
    );
    const behind = groupsOf(passing, ({ key }) => key);
    expect(behind.size).toBe(segments.length);
    const errors = segments.map(({ key, flowM3h }) => sumOf(behind.get(key), (path) => path.flowM3h) / flowM3h - 1);
    expect(worst(errors)).toBeLessThan(1e-9);
    expectNear(circuit.flowM3h, design.emitters[circuit.key].flowM3h, 1e-9);
  });
});

test('every path has the same total drop, with each valve’s drop taken from its Kv', () => {
  forEveryCircuit(({ circuit, solution, flats }) => {
    const acrossKv = (flowM3h, { kv }) => (circuit.fluid.densityKgM3 / 10) * (flowM3h / kv) ** 2;
    const errors = pathsOf(solution, flats).map(({ flat, end, segments }) => {
      const pipesKpa = sumOf(segments, ({ dropKpa }) => dropKpa) + (end.terminal.dropKpa ?? 0);
      const flatKpa = flat.heatMeterKpa + (flat.valve ? acrossKv(flat.branch.flowM3h, flat.valve) : 0);
      return (pipesKpa + flatKpa + acrossKv(end.terminal.flowLh / 1000, end.valve)) / circuit.dropKpa - 1;
    });
    expect(worst(errors)).toBeLessThan(1e-9);
  });
});

test('the critical path’s valves are as open as allowed, and no valve is more open', () => {
  forEveryCircuit(({ project, circuit, solution, flats }) => {
    const setting = (name) => networkValue(project.network, name);
    const openness = ({ valve }) =>
      circuit.key === 'ufh' ? valve.kv / setting('loopValveKv') : setting('radiatorValveKpa') / valve.dropKpa;
    const path = criticalPath(solution);
    expectNear(openness(path.terminal), 1, 1e-9);
    expectNear(worst(pathsOf(solution, flats).map(({ end }) => openness(end))), 1, 1e-9);
    if (path.flat.valve) {
      expectNear(path.flat.valve.dropKpa, setting('flatValveKpa'), 1e-9);
      expectNear(Math.min(...flats.map(({ valve }) => valve.dropKpa)), setting('flatValveKpa'), 1e-9);
      expectStepsToHold(flatValveSteps(solution, flats[0].flat, flats[0].valve));
    }
    expectStepsToHold(criticalPathSteps(solution));
  });
});

test('each size is the smallest within both limits, or the largest with a warning', () => {
  forEveryCircuit(({ circuit, segments }) => {
    const holds = ({ flowM3h, sizer: { limits } }, size) =>
      velocityMs(flowM3h, size.boreMm) <= limits.maxVelocityMs &&
      gradientPaM(flowM3h, size, circuit.fluid) <= limits.maxGradientPaM;
    const expected = segments.map((segment) => {
      const series = PIPE_SERIES[segment.size.series];
      return (series.find((size) => holds(segment, size)) ?? series.at(-1)).id;
    });
    expect(segments.map(({ size }) => size.id)).toEqual(expected);
    const warned = circuit.findings.some(({ code }) => code.endsWith('BeyondSeries'));
    expect(warned).toBe(segments.some((segment) => !holds(segment, segment.size)));
  });
});

test('volume and the parts list add up the same pipes', () => {
  const litres = (lengthM, { boreMm }) => (lengthM * Math.PI * boreMm ** 2) / 4000;
  forEveryCircuit(({ design, circuit, segments }) => {
    expectNear(
      sumOf(segments, ({ lengthM, size }) => litres(2 * lengthM, size)),
      circuit.volumeL,
      1e-9,
    );
    const listedL = sumOf(design.network.totals().pipes, ({ lengthM, size }) => litres(lengthM, size));
    expectNear(
      listedL,
      sumOf(circuitsOf(design), ({ volumeL }) => volumeL),
      1e-9,
    );
  });
});
