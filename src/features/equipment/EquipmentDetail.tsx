import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { isInUse, RESTS_ON } from '@/core/design/plant/assumptions';
import { findEquipment, type Equipment } from '@/core/design/plant/equipment';
import type { FieldRef } from '@/core/design/results';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { StatusBadge } from '@/features/shared/StatusBadge';
import { Working } from '@/features/shared/Working';
import { equipmentFigures, equipmentReason, equipmentSteps } from '@/i18n/equipment';
import { commonText, sectionText, statusText } from '@/i18n/text/common';
import { equipmentText } from '@/i18n/text/plantSettings';
import { Column, Inset } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ListRow, ValueRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CapacitySection } from './CapacitySection';
import { EquipmentPicture } from './EquipmentPicture';
import { PlantNumberField } from './PlantNumberField';
import { RatingPlate } from './RatingPlate';

interface Leaving {
  /** The screen that this is on: a link to it would lead nowhere new. */
  here?: FieldRef['screen'];
  /** Called before a link is followed, for a sheet to close itself. */
  onLeave?: () => void;
}

function Reason({ equipment }: { equipment: Equipment }): ReactElement {
  const locale = useLocale();
  const badge = !equipment.switchOn && <StatusBadge status={equipment.status} />;
  return (
    <Section title={locale.t(equipmentText.why)} action={badge}>
      <Inset>
        <Text>{equipmentReason(equipment, locale)}</Text>
      </Inset>
    </Section>
  );
}

function DesignData({ equipment, here, onLeave }: { equipment: Equipment } & Leaving): ReactElement | null {
  const { project } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const { kind, capacities, editAt, need } = equipment;
  const rows = equipmentFigures(equipment, locale).filter((row) => !capacities.some(({ code }) => code === row.code));
  const assumptions = RESTS_ON[kind].filter((field) => isInUse(project, field));
  const hasWorking = rows.length > 0 || need !== null;
  if (!hasWorking && assumptions.length === 0) return null;
  const follow = (at: FieldRef) => () => {
    onLeave?.();
    goToField(project.id, at);
  };
  return (
    <Section title={t(equipmentText.data)}>
      {rows.map(({ code, name, value }) => (
        <ValueRow key={code} label={name} value={value} />
      ))}
      {hasWorking && <Working steps={() => equipmentSteps(equipment, locale)} />}
      {assumptions.length > 0 && (
        <Disclosure icon={SlidersHorizontal} title={t(commonText.assumptions)}>
          {assumptions.map((field) => (
            <PlantNumberField key={field} field={field} />
          ))}
        </Disclosure>
      )}
      {editAt && editAt.screen !== here && editAt.screen !== 'plant' && (
        <ListRow icon={ArrowUpRight} title={t(sectionText[editAt.screen])} onPress={follow(editAt)} />
      )}
    </Section>
  );
}

function Installed({ equipment, ...leaving }: { equipment: Equipment } & Leaving): ReactElement {
  const { findings, missing } = equipment;
  // What typing brings about appears under the fields, so that they stay where the finger is.
  const [atOpening] = useState(() => new Set(findings.map(({ code }) => code)));
  return (
    <>
      <RatingPlate equipmentKey={equipment.key} />
      <Findings findings={findings.filter(({ code }) => atOpening.has(code))} missing={missing} {...leaving} />
      <Reason equipment={equipment} />
      {equipment.capacities.length > 0 && <CapacitySection equipment={equipment} onLeave={leaving.onLeave} />}
      <Findings findings={findings.filter(({ code }) => !atOpening.has(code))} {...leaving} />
      <EquipmentPicture equipment={equipment} />
      <DesignData equipment={equipment} {...leaving} />
    </>
  );
}

/** One piece of equipment in full. Its title and scrolling are the caller's. */
export function EquipmentDetail({ equipmentKey, ...leaving }: { equipmentKey: string } & Leaving): ReactElement | null {
  const { design, edit } = useProject();
  const { t } = useLocale();
  const equipment = findEquipment(design.equipment, equipmentKey);
  if (!equipment) return null;
  const { switchOn } = equipment;
  return (
    // The key keeps half-typed text from passing on to the next piece.
    <Column key={equipment.kind} gap="$l" testID="equipment-detail">
      {switchOn ? (
        <>
          <Notice
            tone="disabled"
            title={t(statusText.disabled)}
            message={t(equipmentText.off)}
            actions={[{ label: t(equipmentText.switchOn), onPress: () => edit(switchOn) }]}
          />
          <Reason equipment={equipment} />
        </>
      ) : (
        <Installed equipment={equipment} {...leaving} />
      )}
    </Column>
  );
}
