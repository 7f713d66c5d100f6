import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { PIPE_SERIES_IDS } from '@/core/data/pipes';
import { heatingFluid } from '@/core/design/heatingFluid';
import { FLATS_PER_RISER, isHouse, mostUnitsOnAFloor, riserCountOf } from '@/core/design/network/placement';
import { CIRCUIT_KEYS } from '@/core/design/network/types';
import {
  editNetwork,
  NETWORK_RULES,
  PLANT_ROOMS,
  RISERS_RULE,
  type NetworkAssumption,
  type SeriesSetting,
} from '@/core/project/network';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { NumberField, type NumberFieldProps } from '@/features/shared/NumberField';
import { regime } from '@/i18n/roomSummaries';
import {
  networkAssumptionNames,
  networkChoiceNames,
  networkCircuitNames,
  networkHints,
  networkText,
  plantRoomNames,
} from '@/i18n/text/network';
import { fluidNames, pipeSeriesNames } from '@/i18n/text/pipes';
import { SegmentedField } from '@/ui/choices';
import { ListRow, ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';

function Assumed({ name, refuse }: { name: NetworkAssumption } & Pick<NumberFieldProps, 'refuse'>): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  const hint = networkHints[name];
  return (
    <NumberField
      field={name}
      label={t(networkAssumptionNames[name])}
      hint={hint && t(hint)}
      rule={NETWORK_RULES[name]}
      value={project.network[name]}
      refuse={refuse}
      onChange={(value, options) => edit(editNetwork({ [name]: value }), options)}
    />
  );
}

function Series({ name }: { name: SeriesSetting }): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  return (
    <SelectRow
      label={t(networkChoiceNames[name])}
      options={PIPE_SERIES_IDS.map((value) => ({ value, label: t(pipeSeriesNames[value]) }))}
      value={project.network[name]}
      onChange={(value) => edit(editNetwork({ [name]: value }))}
    />
  );
}

function BuildingSection(): ReactElement {
  const { project, design, edit } = useProject();
  const { t, quantity } = useLocale();
  const { network, apartments } = project;
  const risers = riserCountOf(apartments, network);
  const most = mostUnitsOnAFloor(apartments);
  return (
    <Section title={t(networkText.building)}>
      <SegmentedField
        label={t(networkChoiceNames.plantRoom)}
        options={PLANT_ROOMS.map((value) => ({ value, label: t(plantRoomNames[value]) }))}
        value={network.plantRoom}
        onChange={(plantRoom) => edit(editNetwork({ plantRoom }))}
      />
      <Assumed name="floorHeightM" />
      <ValueRow label={t(networkText.staticHeight)} value={quantity(q(design.network.staticHeightM, 'm'))} />
      {most > 1 && (
        <NumberField
          field="risers"
          label={t(networkChoiceNames.risers)}
          hint={t(networkText.risersHint, { count: FLATS_PER_RISER })}
          rule={RISERS_RULE}
          value={network.risers}
          fallback={{ kind: 'assumed', value: risers.calculated }}
          refuse={(count) => (count !== null && count > most ? t(networkText.tooManyRisers, { count: most }) : null)}
          onChange={(count, options) => edit(editNetwork({ risers: count }), options)}
        />
      )}
      {risers.value > 1 && (
        <Assumed
          name="mains"
          refuse={(count) =>
            count !== null && count > risers.value ? t(networkText.tooManyMains, { count: risers.value }) : null
          }
        />
      )}
    </Section>
  );
}

const SUPPLY_FIELDS = { ufh: 'floorSupplyC', radiators: 'radiatorSupplyC' };

function WaterSection(): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { t, quantity } = locale;
  const fluid = heatingFluid(project);
  return (
    <Section title={t(networkText.heatingWater)}>
      {CIRCUIT_KEYS.map((key) => {
        const water = design.emitters[key];
        return (
          water && (
            <ListRow
              key={key}
              title={t(networkCircuitNames[key])}
              value={regime(water, locale)}
              onPress={() => goToField(project.id, { screen: 'rooms', field: SUPPLY_FIELDS[key] })}
            />
          )
        );
      })}
      <ListRow
        title={t(networkText.fluid)}
        value={t(fluidNames[fluid.kind]) + (fluid.kind === 'water' ? '' : ` ${quantity(q(fluid.glycolPct, 'pct'))}`)}
        onPress={() => goToField(project.id, { screen: 'plant', field: 'fluid' })}
      />
    </Section>
  );
}

/** The facts that the network is generated from. Those that play no part in this building are left out. */
export function NetworkAssumptions(): ReactElement {
  const { project, design, edit } = useProject();
  const { t } = useLocale();
  const { ufh, radiators } = design.network;
  const hasFlats = !isHouse(project.apartments);
  const typedSizes = Object.keys(project.network.sizes).length;
  return (
    <>
      <BuildingSection />
      <Section title={t(networkText.lengths)} footnote={t(networkText.lengthsNote)}>
        <Assumed name="mainLengthM" />
        {riserCountOf(project.apartments, project.network).value > 1 && <Assumed name="riserSpacingM" />}
        <Assumed name="branchLengthM" />
        <Assumed name="feedLengthM" />
      </Section>
      <Section title={t(networkText.series)}>
        <Series name="riserSeries" />
        <Series name="branchSeries" />
        {radiators && <Series name="leadSeries" />}
        {typedSizes > 0 && (
          <ListRow
            icon={RotateCcw}
            colour="accent"
            title={t(networkText.resetSizes, { count: typedSizes })}
            end={false}
            onPress={() => edit(editNetwork({ sizes: {} }))}
          />
        )}
      </Section>
      <WaterSection />
      <Section title={t(networkText.sizingLimits)}>
        <Assumed name="riserVelocityMs" />
        <Assumed name="riserGradientPaM" />
        <Assumed name="flatVelocityMs" />
        <Assumed name="flatGradientPaM" />
      </Section>
      <Section title={t(networkText.valves)}>
        {hasFlats && <Assumed name="heatMeterKpa" />}
        {hasFlats && <Assumed name="flatValveKpa" />}
        {ufh && <Assumed name="loopValveKv" />}
        {radiators && <Assumed name="radiatorValveKpa" />}
        <Assumed name="fittingsPct" />
      </Section>
    </>
  );
}
