import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { PIPE_SERIES, PIPE_SERIES_IDS, type PipeSize } from '@/core/data/pipes';
import type { Solution } from '@/core/design/network/circuit';
import { segmentAgain, type Segment } from '@/core/design/network/detail';
import { flatRunKey, RUN_PLACES } from '@/core/design/network/typedSizes';
import { frictionSteps, pipeDropStep } from '@/core/formulas/friction';
import { smallestPipe } from '@/core/formulas/pipeSizing';
import { setPipeSizes } from '@/core/project/network';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { Working } from '@/features/shared/Working';
import { unitName } from '@/i18n/names';
import { runLoadText, segmentName } from '@/i18n/network';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { networkCircuitNames, networkText } from '@/i18n/text/network';
import { pipeSeriesNames, pipeStepTitles } from '@/i18n/text/pipes';
import { describeSteps } from '@/i18n/working';
import { Button } from '@/ui/Button';
import { RadioList, type Option } from '@/ui/choices';
import { Inset } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

import { SegmentMark } from './SegmentRow';

/** How many sizes are offered on either side of the one that fits, until all are asked for. */
const NEIGHBOURS = 2;

function SizeChoice({ solution, segment }: { solution: Solution; segment: Segment }): ReactElement {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const { sizer, flowM3h, size, typed, key } = segment;
  const [seriesId, setSeriesId] = useState(size.series);
  const [showAll, setShowAll] = useState(false);

  const series = PIPE_SERIES[seriesId];
  const suggested = sizer.suggest(flowM3h);
  const fitting = series.indexOf(smallestPipe(series, flowM3h, sizer.fluid, sizer.limits) ?? series.at(-1)!);
  const offered = series.filter((other, index) => showAll || other === size || Math.abs(index - fitting) <= NEIGHBOURS);
  const optionOf = (other: PipeSize): Option<PipeSize> => ({
    value: other,
    label: other.label,
    description: dotted(
      runLoadText(segment, locale, other),
      other === suggested && t(commonText.calculated),
      sizer.isOverLimits(flowM3h, other, true) && t(networkText.overLimits),
    ),
  });
  const reset = (): void => {
    setSeriesId(suggested.series);
    edit(setPipeSizes([key], null));
  };
  const branchKeys = (): string[] =>
    solution.apartments.flatMap(({ id }, flat) =>
      solution.flats[flat] ? flatRunKey(solution.key, id, RUN_PLACES.branch) : [],
    );
  const canCopy =
    typed && segment.place.kind === 'branch' && branchKeys().some((other) => project.network.sizes[other] !== size.id);
  const limits = { velocity: q(sizer.limits.maxVelocityMs, 'ms'), gradient: q(sizer.limits.maxGradientPaM, 'PaM') };

  return (
    <Section
      title={t(networkText.size)}
      action={<SegmentMark segment={segment} />}
      footnote={t(networkText.limits, limits)}
    >
      <RadioList
        label={t(networkText.size)}
        options={offered.map(optionOf)}
        value={size}
        onChange={({ id }) => edit(setPipeSizes([key], id))}
      />
      {(typed || offered.length < series.length) && (
        <Inset paddingVertical={0} gap={0}>
          {typed && (
            <Button
              kind="quiet"
              icon={RotateCcw}
              label={t(commonText.resetToCalculated, { value: suggested.label })}
              onPress={reset}
            />
          )}
          {canCopy && (
            <Button
              kind="quiet"
              icon={Copy}
              label={t(networkText.sameInAllFlats, { size: size.label })}
              onPress={() => edit(setPipeSizes(branchKeys(), size.id))}
            />
          )}
          {offered.length < series.length && (
            <Button kind="quiet" label={t(networkText.allSizes)} onPress={() => setShowAll(true)} />
          )}
        </Inset>
      )}
      <SelectRow
        label={t(networkText.series)}
        options={PIPE_SERIES_IDS.map((value) => ({ value, label: t(pipeSeriesNames[value]) }))}
        value={seriesId}
        onChange={setSeriesId}
      />
    </Section>
  );
}

export interface SegmentSheetProps {
  solution: Solution;
  /** As it was when tapped; the sheet follows it through edits. */
  opened: Segment;
  onClose: () => void;
}

export function SegmentSheet({ solution, opened, onClose }: SegmentSheetProps): ReactElement | null {
  const locale = useLocale();
  const { t, quantity } = locale;
  const segment = segmentAgain(solution, opened);
  if (!segment) return null;
  const { flowM3h, size, sizer, lengthM, place } = segment;
  const circuit = t(networkCircuitNames[solution.key]);
  const steps = () => [
    ...frictionSteps(flowM3h, size, sizer.fluid),
    pipeDropStep(flowM3h, size, sizer.fluid, 2 * lengthM, sizer.zeta(size)),
  ];
  return (
    <Sheet
      title={segmentName(solution, segment, locale)}
      subtitle={'flat' in place ? `${unitName(solution.apartments[place.flat]!, locale)} · ${circuit}` : circuit}
      onClose={onClose}
      pinned={
        <Plate
          testID="segment-plate"
          label={t(pipeSeriesNames[size.series])}
          number={size.label}
          note={runLoadText(segment, locale)}
          figures={[
            { label: t(networkText.flow), value: quantity(q(flowM3h, 'm3h')) },
            { label: t(networkText.length), value: quantity(q(lengthM, 'm')) },
            { label: t(networkText.drop), value: quantity(q(segment.dropKpa, 'kPa')) },
          ]}
        />
      }
    >
      <SizeChoice solution={solution} segment={segment} />
      <Section>
        <Working steps={() => describeSteps(steps(), pipeStepTitles, locale)} />
      </Section>
    </Sheet>
  );
}
