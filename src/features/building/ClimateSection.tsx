import type { ReactElement } from 'react';

import { PROJECT_RULES, setting } from '@/core/project/project';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectNumberField } from '@/features/project/ProjectNumberField';
import { useLocale } from '@/features/shared/contexts';
import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { Section } from '@/ui/Section';

import { InsulationField } from './InsulationField';
import { PlaceField } from './PlaceField';

export function ClimateSection(): ReactElement {
  const { design, edit } = useProject();
  const { t } = useLocale();
  const { place, indoorC, outdoorC } = design.climate;
  const listedC = place.designOutdoorC;
  return (
    <Section title={t(editorText.climate)}>
      <PlaceField place={place} indoorC={indoorC} onChange={(choice) => edit(setting(choice))} />
      <ProjectNumberField
        field="outdoorOverrideC"
        label={t(buildingText.outdoor)}
        required
        fallback={listedC === null ? null : { kind: 'assumed', value: listedC }}
        refuse={(value) =>
          value !== null && value >= indoorC ? t(editorText.belowIndoor, { indoor: q(indoorC, 'C') }) : null
        }
      />
      <ProjectNumberField
        field="indoorTempC"
        label={t(buildingText.indoor)}
        refuse={(value) =>
          (value ?? PROJECT_RULES.indoorTempC.assumed) <= outdoorC
            ? t(editorText.aboveOutdoor, { outdoor: q(outdoorC, 'C') })
            : null
        }
      />
      <InsulationField label={t(buildingText.insulation)} />
    </Section>
  );
}
