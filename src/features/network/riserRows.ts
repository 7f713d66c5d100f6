import type { Solution } from '@/core/design/network/circuit';
import { mainsTo, type CriticalPath } from '@/core/design/network/criticalPath';
import { riserSegments, type Segment } from '@/core/design/network/detail';

/** A stretch of pipe with what it leads to. The plant room has no stretch. */
export type RiserRow =
  | { key: string; segment: null }
  | {
      key: string;
      segment: Segment;
      critical: boolean;
      /** The stretch after it, which shares its tee; null at the end of the riser. */
      onward: { segment: Segment; critical: boolean } | null;
      /** Those that join at its end, as indices into the apartments. */
      flats: number[];
    };

/** From the plant room to the end of one riser, in the order in which they stand in the building: top first. */
export function riserRows(solution: Solution, riser: number, path: CriticalPath): RiserRow[] {
  const { floors, teeOfFlat } = solution.placement;
  const flatsByFloor = Array.from({ length: floors }, (): number[] => []);
  for (let flat = 0; flat < teeOfFlat.length; flat++) {
    if (solution.flats[flat]) flatsByFloor[teeOfFlat[flat]! - riser * floors]?.push(flat);
  }
  const criticalKeys = new Set(path.segments.map(({ key }) => key));
  const stretches = [...mainsTo(solution, riser), ...riserSegments(solution, riser)].map((segment) => ({
    segment,
    critical: criticalKeys.has(segment.key),
  }));
  const rows: RiserRow[] = [
    { key: 'plant', segment: null },
    ...stretches.map(({ segment, critical }, index) => ({
      key: segment.key,
      segment,
      critical,
      onward: stretches[index + 1] ?? null,
      flats: segment.place.kind === 'riser' ? flatsByFloor[segment.place.floor]! : [],
    })),
  ];
  return solution.settings.plantRoom === 'roof' ? rows : rows.reverse();
}
