import type { Loop } from '@/core/design/emitters/types';
import type { Solution } from '@/core/design/network/circuit';
import { flatBalance, trunkSegments, type FlatBalance, type Segment } from '@/core/design/network/detail';
import type { CircuitNetwork } from '@/core/design/network/types';
import { dynamicPressurePa, velocityMs, type Bore } from '@/core/formulas/friction';
import { zetaOfKv } from '@/core/formulas/valve';
import { networkValue } from '@/core/project/network';
import { KPA_PER_MWC } from '@/core/units';

export interface InpNode {
  id: string;
  elevationM: number;
  x: number;
  y: number;
}

/** A real pipe, with all that is fitted in it as one loss coefficient. */
export interface InpPipe {
  id: string;
  from: string;
  to: string;
  bore: Bore;
  lengthM: number;
  zeta: number;
  flowM3h: number;
  /** The setting of a valve that `zeta` includes. */
  kv?: number;
}

/** A closed loop that starts and ends at its expansion vessel. */
export interface InpCircuit {
  network: CircuitNetwork;
  vessel: InpNode;
  pump: { id: string; to: string; headM: number };
  junctions: InpNode[];
  pipes: InpPipe[];
}

/** A place that has a supply node and a return node. */
type Point = InpNode;

/** The map is a schematic: risers side by side, each with its flats to its right. */
const MAP = { flat: 4, manifold: 0.5, returnOffset: 0.4, margin: 12 };

function zetaOfDrop(dropKpa: number, flowM3h: number, { boreMm }: Bore, densityKgM3: number): number {
  return (1000 * dropKpa) / dynamicPressurePa(velocityMs(flowM3h, boreMm), densityKgM3);
}

/** The width that one riser and its flats take on the map. */
function riserPitch({ placement }: Solution): number {
  const onTee = new Int32Array(placement.risers * placement.floors);
  let most = 0;
  for (const tee of placement.teeOfFlat) most = Math.max(most, ++onTee[tee]!);
  return (most + 1) * MAP.flat;
}

/** `loopBore` is the floor pipe's. The circuit is drawn to the right of `leftX`. */
export function inpCircuit(network: CircuitNetwork, headM: number, loopBore: Bore | null, leftX: number): InpCircuit {
  const { solution, key, flowM3h, mainSize, fluid } = network;
  const { settings, placement } = solution;
  const prefix = key === 'ufh' ? 'ufh' : 'rad';
  const floorHeightM = networkValue(settings, 'floorHeightM');
  const plantM = (settings.plantRoom === 'roof' ? placement.floors : -1) * floorHeightM;
  const pitch = riserPitch(solution);
  const junctions: InpNode[] = [];
  const pipes: InpPipe[] = [];

  const supply = (name: string): string => `${prefix}-S-${name}`;
  const back = (name: string): string => `${prefix}-R-${name}`;
  const addPoint = (id: string, elevationM: number, x: number, y = elevationM): Point => {
    junctions.push(
      { id: supply(id), elevationM, x, y },
      { id: back(id), elevationM, x: x + MAP.returnOffset, y: y - MAP.returnOffset },
    );
    return { id, elevationM, x, y };
  };
  /** Both pipes of a segment, named after the point that they lead to. Valves sit in the return. */
  const addPair = (from: Point, to: Point, segment: Segment, extraZeta = 0, kv?: number): Point => {
    const pipe = { bore: segment.size, lengthM: segment.lengthM, flowM3h: segment.flowM3h };
    const zeta = segment.sizer.zeta(segment.size) / 2;
    pipes.push(
      { ...pipe, id: supply(to.id), from: supply(from.id), to: supply(to.id), zeta },
      { ...pipe, id: back(to.id), from: back(to.id), to: back(from.id), zeta: zeta + extraZeta, kv },
    );
    return to;
  };

  const plant = addPoint('plant', plantM, leftX + MAP.margin / 2);
  const vessel = { id: `${prefix}-vessel`, elevationM: plantM, x: leftX, y: plantM };
  const plantRoomKpa = Math.max(0, headM * KPA_PER_MWC - network.dropKpa);
  pipes.push({
    id: `${prefix}-plant-room`,
    from: back(plant.id),
    to: vessel.id,
    bore: mainSize,
    lengthM: 0,
    zeta: zetaOfDrop(plantRoomKpa, flowM3h, mainSize, fluid.densityKgM3),
    flowM3h,
  });

  const tees = new Map<number, Point>();
  let onMain = plant;
  let onRiser = plant;
  for (const segment of trunkSegments(solution)) {
    const { place } = segment;
    if (place.kind === 'main') {
      const foot = addPoint(`main${place.riser + 1}`, plantM, leftX + MAP.margin + place.riser * pitch);
      onRiser = onMain = addPair(segment.sizer.kind === 'mainStart' ? plant : onMain, foot, segment);
    } else if (place.kind === 'riser') {
      const tee = addPoint(`riser${place.riser + 1}-floor${place.floor}`, place.floor * floorHeightM, onMain.x);
      onRiser = addPair(onRiser, tee, segment);
      tees.set(place.riser * placement.floors + place.floor, tee);
    }
  }

  const addFlat = ({ flat, branch, heatMeterKpa, valve, manifolds }: FlatBalance, tee: Point, x: number): void => {
    const fitted =
      zetaOfDrop(heatMeterKpa, branch.flowM3h, branch.size, fluid.densityKgM3) +
      (valve ? zetaOfKv(valve.kv, branch.size.boreMm) : 0);
    const entry = addPoint(`unit${flat + 1}`, tee.elevationM, x, tee.y + floorHeightM / 4);
    addPair(tee, entry, branch, fitted, valve?.kv);

    manifolds.forEach(({ manifold, feed, terminals }, index) => {
      const riseM = manifold.storey * floorHeightM;
      const name = `${entry.id}-m${index + 1}`;
      const offset = (index + 1) * MAP.manifold;
      const end = feed
        ? addPair(entry, addPoint(name, entry.elevationM + riseM, x + offset, entry.y + riseM + 1), feed)
        : entry;
      for (const { linkId, terminal, lead, valve: setting } of terminals) {
        const bore = lead?.size ?? loopBore!;
        pipes.push({
          id: linkId,
          from: supply(end.id),
          to: back(end.id),
          bore,
          lengthM: lead ? 2 * lead.lengthM : (terminal as Loop).lengthM,
          zeta: (lead?.sizer.zeta(lead.size) ?? 0) + zetaOfKv(setting.kv, bore.boreMm),
          flowM3h: terminal.flowLh / 1000,
          kv: setting.kv,
        });
      }
    });
  };

  const drawnAtTee = new Int32Array(placement.risers * placement.floors);
  placement.teeOfFlat.forEach((teeIndex, flat) => {
    const balance = flatBalance(solution, flat);
    const tee = tees.get(teeIndex);
    if (balance && tee) addFlat(balance, tee, tee.x + ++drawnAtTee[teeIndex]! * MAP.flat);
  });

  return { network, vessel, pump: { id: `${prefix}-pump`, to: supply(plant.id), headM }, junctions, pipes };
}
