import type { ReactElement } from 'react';

import { heatingFluid } from '@/core/design/heatingFluid';
import { isInUse } from '@/core/design/plant/assumptions';
import { designOf } from '@/core/design/design';
import { findEquipment } from '@/core/design/plant/equipment';
import { freezingPointC } from '@/core/formulas/fluid';
import { editPlant, FLUIDS, type PlantNumber } from '@/core/project/plant';
import { q } from '@/core/units';
import { Findings } from '@/features/project/Findings';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { fluidNames } from '@/i18n/text/pipes';
import { plantText } from '@/i18n/text/plantSettings';
import { RadioList, ToggleRow } from '@/ui/choices';
import { Inset } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { PlantNumberField } from './PlantNumberField';

function WaterPlate(): ReactElement {
  const { plant, equipment } = designOf(useLatestProject());
  const { t, number, symbol, quantity } = useLocale();
  const { boilerSupplyC, boilerReturnC, headerC } = plant.water;
  const vessel = findEquipment(equipment, 'expansion:main')!;
  const { volume, setting } = vessel.figures;
  return (
    <Plate
      label={t(plantText.regime)}
      number={`${number(boilerSupplyC.value, 1)}/${number(boilerReturnC.value, 1)}`}
      unit={symbol('C')}
      figures={[
        { label: t(plantText.header), value: quantity(q(headerC, 'C')) },
        ...(volume ? [{ label: t(plantText.vessel), value: quantity(q(volume.value * vessel.count, 'L')) }] : []),
        ...(setting ? [{ label: t(plantText.valve), value: quantity(setting) }] : []),
      ]}
    />
  );
}

export function PlantScreen(): ReactElement {
  const { project, design, edit } = useProject();
  const { t } = useLocale();
  const { plant } = project;
  const fluid = heatingFluid(project);

  /** The fields in use, then what is wrong with them. */
  const fields = (...numbers: PlantNumber[]) => {
    const findings = design.findings.filter(
      ({ at }) => at?.screen === 'plant' && numbers.some((field) => field === at.field),
    );
    const rows = numbers
      .filter((field) => isInUse(project, field))
      .map((field) => <PlantNumberField key={field} field={field} />);
    if (findings.length === 0) return rows;
    return [
      ...rows,
      <Inset key="findings">
        <Findings findings={findings} here="plant" />
      </Inset>,
    ];
  };
  const circuitField = design.emitters.radiators ? 'radiatorSupplyC' : 'floorSupplyC';
  const mayMixRadiators = project.radiatorsEnabled && !project.tankEnabled;

  return (
    <ProjectScreen section="draft" title={t(plantText.title)} pinned={<WaterPlate />}>
      <Section title={t(plantText.temperatures)}>
        {fields('boilerSupplyC', 'boilerReturnC', 'approachK', 'coilDeltaTK', 'maxWaterC')}
        <ListRow
          title={t(plantText.circuitTemperatures)}
          onPress={() => goToField(project.id, { screen: 'rooms', field: circuitField })}
        />
      </Section>
      <Section
        title={t(plantText.fluid)}
        footnote={
          fluid.kind === 'water' ? undefined : t(plantText.freezes, { freezing: q(freezingPointC(fluid), 'C') })
        }
      >
        <RadioList
          label={t(plantText.fluid)}
          options={FLUIDS.map((value) => ({ value, label: t(fluidNames[value]) }))}
          value={plant.fluid}
          onChange={(kind) => edit(editPlant({ fluid: kind }))}
        />
        {fields('glycolPct')}
      </Section>
      {(mayMixRadiators || project.tankEnabled) && (
        <Section title={t(plantText.options)}>
          {mayMixRadiators && (
            <ToggleRow
              label={t(plantText.radiatorMixer)}
              description={t(plantText.radiatorMixerHint)}
              value={plant.radiatorMixer}
              onChange={(radiatorMixer) => edit(editPlant({ radiatorMixer }))}
            />
          )}
          {project.tankEnabled && (
            <ToggleRow
              label={t(plantText.recirculation)}
              value={plant.recirculation}
              onChange={(recirculation) => edit(editPlant({ recirculation }))}
            />
          )}
        </Section>
      )}
      <Section title={t(plantText.pressures)}>{fields('boilerRatingBar', 'partsRatingBar', 'coldWaterBar')}</Section>
      <Section title={t(plantText.drops)} footnote={t(plantText.dropsNote)}>
        {fields(
          'boilerDropKpa',
          'exchangerDropKpa',
          'coilDropKpa',
          'mixerDropKpa',
          'fittingsDropKpa',
          'recirculationDropKpa',
          'plantRunM',
        )}
      </Section>
      <Section title={t(plantText.volumes)} footnote={t(plantText.volumesNote)}>
        {fields('boilerWaterLkW', 'headerWaterLkW', 'coilWaterPct', 'extraWaterL')}
      </Section>
      <Section title={t(plantText.others)}>
        {fields('exchangerUWm2K', 'recirculationPct', 'recirculationDeltaTK', 'gasEfficiencyPct')}
      </Section>
    </ProjectScreen>
  );
}
