// Ways through a plan's graph, written apart from the code that builds it.

export const HEATING = ['flow', 'return'];
export const CLOSABLE = ['valve', 'shutValve', 'lockedValve', 'balancingValve', 'checkValve', 'strainer', 'mixer'];

/** The separate waters inside a part. Any other part is one space. */
const CHAMBERS = {
  exchanger: { priIn: 'primary', priOut: 'primary', secIn: 'secondary', secOut: 'secondary' },
  tank: { coilIn: 'coil', coilOut: 'coil', cold: 'tap', hot: 'tap', recirc: 'tap' },
  boiler: { flow: 'water', return: 'water', gas: 'fire', flue: 'fire', condensate: 'fire' },
};
CHAMBERS.pairedTank = CHAMBERS.tank;

/** Spaces `{ part, ins, outs }` joined by links `{ pipe, from, to }`. Wires carry no water and are left out. */
export function spacesOf(plan) {
  const byPart = new Map();
  const at = (part, port) => {
    const chamber = CHAMBERS[part.symbol]?.[port] ?? 'one';
    if (!byPart.has(part)) byPart.set(part, {});
    return (byPart.get(part)[chamber] ??= { part, symbol: part.symbol, ins: [], outs: [] });
  };
  const links = plan.pipes
    .filter(({ medium }) => medium !== 'control')
    .map((pipe) => ({ pipe, from: at(pipe.from.part, pipe.from.port), to: at(pipe.to.part, pipe.to.port) }));
  for (const link of links) {
    link.from.outs.push(link);
    link.to.ins.push(link);
  }
  const all = [...byPart.values()].flatMap(Object.values);
  const parts = (...symbols) => plan.parts.filter(({ symbol, node }) => symbols.includes(symbol) && !node?.off);
  const partOf = (key) => plan.parts.find(({ node, box }) => node?.id === key && node.box === box && !node.off);
  return { at, all, links, parts, partOf };
}

export const downstream = (space) => space.outs.map(({ to }) => to);
export const upstream = (space) => space.ins.map(({ from }) => from);
export const bothWays = (space) => [...downstream(space), ...upstream(space)];

/** The spaces reached from `start`. One that `stopsAt` is reached but not passed. */
export function reach(start, next, stopsAt = () => false) {
  const reached = new Set(next(start));
  for (const space of reached) if (!stopsAt(space)) for (const further of next(space)) reached.add(further);
  return [...reached];
}

export const holds = (spaces, ...symbols) => spaces.some(({ symbol }) => symbols.includes(symbol));

/**
 * Spreads the known flows through the heating pipes by conservation alone, and gives what each space then gains or
 * loses. `known` maps links to m³/h, and is filled in.
 */
export function imbalances({ all, links }, known) {
  const moving = ({ pipe }) => HEATING.includes(pipe.medium) && !pipe.deadEnd;
  const sum = (some) => some.reduce((total, link) => total + (known.get(link) ?? 0), 0);
  // The separator takes up the difference between its two sides, so it settles nothing.
  const spaces = all
    .filter(({ symbol }) => symbol !== 'separator')
    .map(({ ins, outs }) => ({ ins: ins.filter(moving), outs: outs.filter(moving) }));
  for (let before = -1; before !== known.size;) {
    before = known.size;
    for (const { ins, outs } of spaces) {
      const open = [...ins, ...outs].filter((link) => !known.has(link));
      if (open.length === 1) known.set(open[0], (sum(ins) - sum(outs)) * (outs.includes(open[0]) ? 1 : -1));
    }
  }
  return {
    unsettled: links.filter((link) => moving(link) && !known.has(link)).length,
    backwards: [...known.values()].filter((flow) => flow < -1e-9).length,
    worst: Math.max(...spaces.map(({ ins, outs }) => Math.abs(sum(ins) - sum(outs)))),
  };
}
