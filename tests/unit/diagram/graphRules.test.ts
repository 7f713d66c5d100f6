import { findEquipment } from '@/core/design/plant/equipment';
import { emitterSetting } from '@/core/project/emitterSettings';
import { editPlant } from '@/core/project/plant';

import { block } from '../../support/projects';
import { everyPlant, plantOf } from './plants';
import { bothWays, CLOSABLE, downstream, HEATING, holds, imbalances, reach, spacesOf, upstream } from './walk';

const withGraph = (plant) => ({ ...plant, ...spacesOf(plant.plan) });
const PLANTS = everyPlant().map(withGraph);

/** The names of the first few plants that break a rule. */
const breaking = (rule) =>
  PLANTS.filter((plant) => !rule(plant))
    .map(({ name }) => name)
    .slice(0, 3);

const isOneOf =
  (...symbols) =>
  ({ symbol }) =>
    symbols.includes(symbol);
const isHeatingPump = ({ node }) => node.key !== 'pump:recirculation';
const byHeatingPipes = ({ ins, outs }) =>
  [...ins, ...outs].filter(({ pipe }) => HEATING.includes(pipe.medium)).flatMap(({ from, to }) => [from, to]);

/** The design's flows, put on the pumps' discharges and on both inlets of each mixer. Two tanks share alike. */
function givenFlows({ design, parts, partOf, at }) {
  const known = new Map();
  for (const pump of parts('pump').filter(isHeatingPump)) {
    known.set(at(pump).outs[0], findEquipment(design.equipment, pump.node.key).capacities[0]?.need ?? 0);
  }
  for (const mixer of parts('mixer')) {
    const { hotFlow, bypassFlow } = findEquipment(design.equipment, mixer.node.key).figures;
    for (const link of at(mixer).ins) known.set(link, (link.pipe.to.port === 'A' ? hotFlow : bypassFlow)?.value ?? 0);
  }
  for (const tank of parts('pairedTank')) {
    known.set(at(tank, 'coilIn').ins[0], known.get(at(partOf('pump:tank')).outs[0]) / 2);
  }
  return known;
}

test('the plants under test are all 680 counted combinations and 32 houses', () => {
  expect(PLANTS).toHaveLength(8 * (16 + 1) * (4 + 1) + 32);
});

test('rule 1: every required port has exactly one pipe, and no port has two', () => {
  const rule = ({ plan }) => {
    const used = new Map(plan.parts.map((part) => [part, []]));
    for (const { from, to } of plan.pipes) for (const { part, port } of [from, to]) used.get(part).push(port);
    return [...used].every(([{ ports, node }, taken]) => {
      const required = Object.keys(ports).filter((name) => !ports[name].optional && !node?.off);
      const known = taken.every((name) => name in ports);
      return known && new Set(taken).size === taken.length && required.every((name) => taken.includes(name));
    });
  };
  expect(breaking(rule)).toEqual([]);
});

test('rule 2: every heating pump lies on a closed loop, in the direction of flow', () => {
  const rule = ({ parts, at }) =>
    parts('pump')
      .filter(isHeatingPump)
      .every((pump) => reach(at(pump), downstream).includes(at(pump)));
  expect(breaking(rule)).toEqual([]);
});

test('rule 3: no boiler feeds another; each reaches the separator or exchanger first', () => {
  const rule = ({ parts, at }) =>
    parts('boiler').every((boiler) => {
      const fed = reach(at(boiler, 'flow'), downstream, isOneOf('separator', 'exchanger'));
      return !holds(fed, 'boiler') && holds(fed, 'separator', 'exchanger');
    });
  expect(breaking(rule)).toEqual([]);
});

test('rule 4: nothing closable lies between a boiler, tank or exchanger secondary and a safety valve of its own', () => {
  const rule = ({ parts, at }) => {
    const guarded = [
      ...parts('boiler').map((part) => at(part, 'flow')),
      ...parts('tank', 'pairedTank').map((part) => at(part, 'cold')),
      ...parts('exchanger').map((part) => at(part, 'secOut')),
    ];
    const valves = guarded.map((space) =>
      reach(space, bothWays, isOneOf(...CLOSABLE, 'pump')).find(isOneOf('safetyValve')),
    );
    return !valves.includes(undefined) && new Set(valves).size === guarded.length;
  };
  expect(breaking(rule)).toEqual([]);
});

test('rule 5: each body of heating water has a vessel, safety valve, gauge and fill: one body, or two with an exchanger', () => {
  const rule = ({ project, all }) => {
    const bodies = [];
    for (const space of all) {
      if (byHeatingPipes(space).length === 0 || bodies.some((body) => body.includes(space))) continue;
      bodies.push(reach(space, byHeatingPipes));
    }
    const isFilled = (body) => body.some(({ ins }) => ins.some(({ pipe }) => pipe.medium === 'cold'));
    const isComplete = (body) => ['vessel', 'safetyValve', 'gauge'].every((symbol) => holds(body, symbol));
    return bodies.length === (project.exchangerEnabled ? 2 : 1) && bodies.every(isFilled) && bodies.every(isComplete);
  };
  expect(breaking(rule)).toEqual([]);
});

test('rule 6: the main vessel joins a return, through a lockable valve only', () => {
  const rule = ({ partOf, at }) => {
    const way = reach(at(partOf('expansion:main')), upstream, isOneOf('tee'));
    const through = way.at(-1).outs.filter(({ pipe }) => !pipe.deadEnd);
    return way.map(({ symbol }) => symbol).join() === 'lockedValve,tee' && through[0].pipe.medium === 'return';
  };
  expect(breaking(rule)).toEqual([]);
});

test('rule 7: each pump has a check valve before its branch meets another', () => {
  const joinsAnother = ({ ins }) => ins.length > 1;
  const rule = ({ parts, at }) =>
    parts('pump').every((pump) => holds(reach(at(pump), downstream, joinsAnother), 'checkValve'));
  expect(breaking(rule)).toEqual([]);
});

test('rule 8: the floor pump draws from AB, and B from the return of that circuit', () => {
  const rule = ({ project, partOf, at }) => {
    if (!project.ufhEnabled) return true;
    const [suction] = at(partOf('pump:ufh')).ins;
    const mixer = partOf('mixer:ufh');
    const bypass = at(mixer).ins.find(({ pipe }) => pipe.to.port === 'B');
    const before = reach(bypass.from, upstream, isOneOf('manifold'));
    const ownReturn = holds(before, 'manifold') && before.every(({ ins }) => ins.length === 1);
    return suction.pipe.from.part === mixer && suction.pipe.from.port === 'AB' && ownReturn;
  };
  expect(breaking(rule)).toEqual([]);
});

test('rule 9: tap water meets heating water only through the backflow preventer', () => {
  const isHeating = (space) => byHeatingPipes(space).length > 0;
  const rule = ({ project, parts, at }) => {
    const mains = parts('entry')
      .map((entry) => at(entry))
      .find(({ outs }) => outs[0].pipe.medium === 'cold');
    const tapWater = reach(mains, bothWays, isOneOf('backflowPreventer'));
    const filled = reach(mains, bothWays).some(isHeating);
    return filled && !tapWater.some(isHeating) && holds(tapWater, 'taps') === project.tankEnabled;
  };
  expect(breaking(rule)).toEqual([]);
});

describe('rule 10: the primary of an exchanger is the warmer side at both ends', () => {
  const exchangerOf = ({ design }) => findEquipment(design.equipment, 'heatExchanger');

  test('or the exchanger is marked', () => {
    const rule = (plant) => {
      const { status, figures } = exchangerOf(plant);
      if (status !== 'ok') return true;
      const { primaryIn, primaryOut, secondaryIn, secondaryOut } = figures;
      return primaryIn.value > secondaryOut.value && primaryOut.value > secondaryIn.value;
    };
    expect(breaking(rule)).toEqual([]);
    expect(PLANTS.filter((plant) => exchangerOf(plant).status === 'ok').length).toBeGreaterThan(100);
  });

  test('boilers at 60/40 under radiators at 70/50 give a warning on it', () => {
    const radiators = block({ ufhEnabled: false, radiatorsEnabled: true, exchangerEnabled: true });
    expect(exchangerOf(plantOf(editPlant({ boilerSupplyC: 60, boilerReturnC: 40 })(radiators))).status).toBe('warning');
  });
});

describe('rule 11: flows balance at each tee', () => {
  test('with the flows of the design', () => {
    const rule = (plant) => {
      const { unsettled, backwards, worst } = imbalances(plant, givenFlows(plant));
      return unsettled === 0 && backwards === 0 && worst < 1e-9;
    };
    expect(breaking(rule)).toEqual([]);
  });

  test('179.2 kW at 40/33 °C from a 70 °C header is AB 22.0, A 4.2 and B 17.9 m³/h', () => {
    const floors = emitterSetting({ floorSupplyC: 40 })(block({ floors: 8, flats: 3 }));
    const plant = withGraph(plantOf(editPlant({ boilerSupplyC: 70, boilerReturnC: 50 })(floors)));
    const flows = givenFlows(plant);
    imbalances(plant, flows);
    const { ins, outs } = plant.at(plant.partOf('mixer:ufh'));
    const atPort = (port) => flows.get(ins.find(({ pipe }) => pipe.to.port === port));
    const returned = flows.get(plant.links.find(({ pipe }) => pipe.to.port === 'secIn'));
    const rounded = [flows.get(outs[0]), atPort('A'), atPort('B'), returned].map((flow) => flow.toFixed(1));
    expect(rounded).toEqual(['22.0', '4.2', '17.9', '4.2']);
  });
});

test('rule 12: what is switched off is one greyed node, with no branch and no loose pipe', () => {
  const BRANCHES = {
    ufhEnabled: ['manifold:ufh', /ufh/],
    radiatorsEnabled: ['radiators', /radiators/],
    tankEnabled: ['tank:1', /tank|potable|recirculation/],
    exchangerEnabled: ['heatExchanger', /heatExchanger|primary|secondary/],
    cascadeEnabled: ['boiler:2', /boiler:[2-9]/],
  };
  const rule = ({ project, plan, all }) => {
    const greyedAlone = Object.entries(BRANCHES).every(([toggle, [key, branch]]) => {
      const nodes = plan.nodes.filter((node) => branch.test(node.key));
      return project[toggle] || (nodes.length === 1 && nodes[0].key === key && nodes[0].off);
    });
    const loose = all.some(({ symbol, ins, outs }) => symbol === 'tee' && ins.length + outs.length < 2);
    return greyedAlone && !loose && !all.some(({ part }) => part.node?.off);
  };
  expect(breaking(rule)).toEqual([]);
});

test('every installed piece of equipment has a node, or is counted in the one drawn for all', () => {
  const rule = ({ design, plan }) =>
    design.equipment.every(({ key, status, kind, number, count }) => {
      const drawnForAll = number > 1 && count > { boiler: 4, tank: 2 }[kind];
      return status === 'disabled' || plan.nodes.some((node) => node.key === key && !node.off) !== drawnForAll;
    });
  expect(breaking(rule)).toEqual([]);
});
