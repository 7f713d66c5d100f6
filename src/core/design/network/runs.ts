import { zetaOf, type FittingCounts } from '@/core/data/fittings';
import { PIPE_SERIES, type PipeSeriesId, type PipeSize } from '@/core/data/pipes';
import type { FluidProperties } from '@/core/formulas/fluid';
import { litresPerMetre, pipeDropKpa } from '@/core/formulas/friction';
import { pipeCapacityM3h, type PipeLimits } from '@/core/formulas/pipeSizing';
import { exceeds } from '@/core/tolerance';

/** The fittings assumed in each kind of run, supply and return together. */
const RUN_FITTINGS = {
  /** From the plant room to a main's first riser. */
  mainStart: { elbow: 6, header: 2 },
  /** From one riser to the next. */
  main: { teeStraight: 2 },
  /** From the main to a riser's first floor. */
  riserFoot: { teeDividing: 1, teeJoining: 1, elbow: 2, ballValve: 2 },
  /** From one floor to the next. */
  riser: { teeStraight: 2 },
  /** From the riser into a flat. */
  branch: { teeDividing: 1, teeJoining: 1, elbow: 4, ballValve: 2, strainer: 1, header: 2 },
  /** To each manifold of a flat that has several. */
  feed: { teeDividing: 1, teeJoining: 1, elbow: 2, ballValve: 2 },
  /** From a manifold to one radiator. */
  lead: { elbow: 2, header: 2, radiator: 1 },
} satisfies Record<string, FittingCounts>;

export type RunKind = keyof typeof RUN_FITTINGS;

/** A supply pipe and its return, which share length, flow and size. */
export interface Run {
  sizer: Sizer;
  flowM3h: number;
  /** One way. */
  lengthM: number;
  size: PipeSize;
  /** The user chose the size. */
  typed: boolean;
  /** Of both pipes with their fittings. */
  dropKpa: number;
}

/** Sizes one kind of run. What a size can carry is worked out once, so a run costs a few comparisons. */
export class Sizer {
  readonly series: readonly PipeSize[];
  private readonly capacitiesM3h: number[] = [];
  private readonly zetaByDn: number[] = [];

  constructor(
    readonly kind: RunKind,
    seriesId: PipeSeriesId,
    readonly limits: PipeLimits,
    readonly fluid: FluidProperties,
    private readonly fittingsPct: number,
  ) {
    this.series = PIPE_SERIES[seriesId];
  }

  capacityM3h(size: PipeSize): number {
    return pipeCapacityM3h(size, this.fluid, this.limits);
  }

  /** The smallest size within the limits, or else the largest. */
  suggest(flowM3h: number): PipeSize {
    const { series, capacitiesM3h } = this;
    const last = series.length - 1;
    let index = 0;
    while (index < last && flowM3h > (capacitiesM3h[index] ??= this.capacityM3h(series[index]!))) index++;
    return series[index]!;
  }

  /** Only a typed size or the series' largest can be over the limits. */
  isOverLimits(flowM3h: number, size: PipeSize, typed: boolean): boolean {
    return (typed || size === this.series[this.series.length - 1]) && exceeds(flowM3h, this.capacityM3h(size));
  }

  zeta({ dn }: PipeSize): number {
    return (this.zetaByDn[dn] ??= (zetaOf(RUN_FITTINGS[this.kind], dn) * this.fittingsPct) / 100);
  }

  dropKpa(flowM3h: number, lengthM: number, size: PipeSize): number {
    return pipeDropKpa(flowM3h, size, this.fluid, 2 * lengthM, this.zeta(size));
  }

  run(flowM3h: number, lengthM: number, typedSize: PipeSize | undefined): Run {
    const size = typedSize ?? this.suggest(flowM3h);
    const dropKpa = this.dropKpa(flowM3h, lengthM, size);
    return { sizer: this, flowM3h, lengthM, size, typed: typedSize !== undefined, dropKpa };
  }
}

export function isOverLimits({ sizer, flowM3h, size, typed }: Run): boolean {
  return sizer.isOverLimits(flowM3h, size, typed);
}

export function pairVolumeL(lengthM: number, size: PipeSize): number {
  return 2 * lengthM * litresPerMetre(size.boreMm);
}
