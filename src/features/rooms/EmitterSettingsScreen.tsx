import type { ReactElement } from 'react';

import { envelopePreset } from '@/core/data/envelopePresets';
import { ratedFor9070Wm } from '@/core/design/emitters/basis';
import { emitterSetting } from '@/core/project/emitterSettings';
import {
  EMITTER_RULES,
  FLOOR_PIPES,
  RADIATOR_RATINGS,
  type EmitterNumber,
  type EmitterSettings,
} from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { NumberField, type NumberFieldProps } from '@/features/shared/NumberField';
import { floorPipeName } from '@/i18n/roomNames';
import { emitterNumberNames, emitterSettingsText as text } from '@/i18n/text/emitterSettings';
import { roomsText } from '@/i18n/text/rooms';
import { SegmentedField, ToggleRow } from '@/ui/choices';
import { Disclosure, Section } from '@/ui/Section';

import { EmittersPlate } from './EmittersPlate';
import { CoveringChoice, SPACING_OPTIONS } from './roomChoices';

function Setting({
  field,
  ...props
}: { field: EmitterNumber } & Pick<NumberFieldProps, 'fallback' | 'hint'>): ReactElement {
  const { project, edit } = useProject();
  return (
    <NumberField
      field={field}
      label={useLocale().t(emitterNumberNames[field])}
      rule={EMITTER_RULES[field]}
      value={project.emitters[field]}
      onChange={(value, options) => edit(emitterSetting({ [field]: value }), options)}
      {...props}
    />
  );
}

const settings = (...fields: EmitterNumber[]) => fields.map((field) => <Setting key={field} field={field} />);

/** The value of one of the choices, and the edit that sets it. */
function useChoice() {
  const { project, edit } = useProject();
  return <Field extends keyof EmitterSettings>(field: Field) => ({
    value: project.emitters[field],
    onChange: (value: EmitterSettings[Field]) => edit(emitterSetting({ [field]: value })),
  });
}

function FloorSettings(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const choice = useChoice();
  const { ufh } = design.emitters;
  const capped = ufh && exceeds(ufh.neededSupplyC, ufh.supplyC);
  const typed = project.emitters.floorSupplyC !== null;
  return (
    <Section title={t(roomsText.underfloor)}>
      <Setting
        field="floorSupplyC"
        fallback={ufh && { kind: 'calculated', value: ufh.supply.calculated }}
        hint={
          capped
            ? t(text.cappedSupply, { needed: q(ufh.neededSupplyC, 'C') })
            : typed
              ? undefined
              : t(text.lowestSupply)
        }
      />
      {!typed && <Setting field="floorMaxSupplyC" />}
      {settings('floorDeltaTK', 'supplyLenM')}
      <SegmentedField
        label={t(text.pipe)}
        options={FLOOR_PIPES.map((value) => ({ value, label: floorPipeName(value) }))}
        {...choice('floorPipe')}
      />
      <SegmentedField label={t(text.widestSpacing)} options={SPACING_OPTIONS} {...choice('widestSpacingCm')} />
      <CoveringChoice label={t(text.restCovering)} {...choice('restCovering')} />
      <Disclosure title={t(text.buildUp)}>
        {settings('screedMm', 'screedWmK', 'tileM2KW', 'parquetM2KW', 'carpetM2KW', 'maxLoopDropKpa')}
      </Disclosure>
    </Section>
  );
}

function RadiatorSettings(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const choice = useChoice();
  const basis = design.emitters.basis.radiators;
  const typed = project.emitters.radiatorRatedWm !== null;
  const converted = basis && ratedFor9070Wm(project.emitters) !== null;
  return (
    <Section title={t(roomsText.radiators)}>
      {settings('radiatorSupplyC', 'radiatorReturnC')}
      <Setting field="radiatorRatedWm" hint={typed ? undefined : t(text.ratingHint)} />
      {typed && (
        <SegmentedField
          label={t(text.rating)}
          options={RADIATOR_RATINGS.map((value) => ({ value, label: `${value}/20` }))}
          hint={converted ? t(text.converted, { rating: q(basis.ratedWm, 'Wm') }) : undefined}
          {...choice('radiatorRating')}
        />
      )}
      {project.ufhEnabled ? (
        <ToggleRow
          label={t(text.bathroomRadiators)}
          description={t(text.bathroomRadiatorsHint)}
          {...choice('bathroomRadiators')}
        />
      ) : (
        <Setting field="supplyLenM" />
      )}
      <Disclosure title={t(text.moreAboutRadiators)}>
        {settings('radiatorMaxLengthMm', 'radiatorExponent', 'radiatorLitresPerM', 'areaPerRadiatorM2')}
      </Disclosure>
    </Section>
  );
}

const PRESET_FIELDS = ['wallUWm2K', 'windowUWm2K', 'roofUWm2K', 'floorUWm2K', 'airChangesPerH'] as const;

function LossSettings(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const preset = envelopePreset(project.insulation, design.climate.place.zone);
  return (
    <Section title={t(text.losses)} footnote={t(text.lossesHint)}>
      {PRESET_FIELDS.map((field) => (
        <Setting key={field} field={field} fallback={{ kind: 'assumed', value: preset[field] }} />
      ))}
      <Setting field="roomHeightM" />
      <Disclosure title={t(text.moreAboutLosses)}>
        {settings('bridgeWm2K', 'coldWallUWm2K', 'unheatedFactor', 'atticFactor', 'groundFactor', 'warmUpWm2')}
        <Setting field="n50PerH" hint={t(text.n50Hint)} />
        {settings(project.emitters.n50PerH === null ? 'permeabilityM3hM2' : 'shielding')}
      </Disclosure>
    </Section>
  );
}

/** What holds for every room of the project. */
export function EmitterSettingsScreen(): ReactElement {
  const { project, design } = useProject();
  return (
    <ProjectScreen section="rooms" title={useLocale().t(text.title)} pinned={<EmittersPlate />}>
      <Findings findings={design.emitters.findings} here="rooms" />
      {project.ufhEnabled && <FloorSettings />}
      {project.radiatorsEnabled && <RadiatorSettings />}
      <LossSettings />
    </ProjectScreen>
  );
}
