import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { isInUse, RESTS_ON } from '@/core/design/plant/assumptions';
import { findEquipment, type Equipment } from '@/core/design/plant/equipment';
import type { FieldRef } from '@/core/design/results';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { StatusBadge } from '@/features/shared/StatusBadge';
import { Working } from '@/features/shared/Working';
import { equipmentFigures, equipmentLabel, equipmentReason, equipmentSteps, tagRange } from '@/i18n/equipment';
import { commonText, sectionText, statusText } from '@/i18n/text/common';
import { equipmentText } from '@/i18n/text/plantSettings';
import { Column, Inset } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { ListRow, ValueRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CapacitySection } from './CapacitySection';
import { PlantNumberField } from './PlantNumberField';

function RatingPlate({ equipment }: { equipment: Equipment }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { count, need, status } = equipment;
  const [first, ...rest] = equipmentLabel(equipment, locale);
  // A label's unit follows a no-break space; Kvs comes before its number, and stays with it.
  const [, number = first, unit] = first?.match(/^([\d.,]+)\u00a0(.+)$/) ?? [];
  const note = status === 'missing' ? t(equipmentText.provisional) : rest.join(' · ');
  return (
    <Plate
      testID="equipment-plate"
      label={tagRange(equipment)}
      number={number === undefined ? null : count > 1 ? `${locale.number(count)} × ${number}` : number}
      unit={unit}
      note={number === undefined ? t(equipmentText.notSized) : note}
      figures={need ? [{ label: t(equipmentText.need), value: locale.quantity(need) }] : []}
    />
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
        <ValueRow key={code} testID={`figure-${code}`} label={name} value={value} />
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

interface Leaving {
  /** The screen that this is on: a link to it would lead nowhere new. */
  here?: FieldRef['screen'];
  /** Called before a link is followed, for a sheet to close itself. */
  onLeave?: () => void;
}

/** One piece of equipment in full. Its title and scrolling are the caller's. */
export function EquipmentDetail({ equipmentKey, ...leaving }: { equipmentKey: string } & Leaving): ReactElement | null {
  const { design, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const equipment = findEquipment(design.equipment, equipmentKey);
  if (!equipment) return null;
  const { switchOn, findings, missing, status } = equipment;
  return (
    // The key keeps half-typed text from passing on to the next piece.
    <Column key={equipment.kind} gap="$l" testID="equipment-detail">
      {switchOn ? (
        <Notice
          tone="disabled"
          title={t(statusText.disabled)}
          message={t(equipmentText.off)}
          actions={[{ label: t(equipmentText.switchOn), onPress: () => edit(switchOn) }]}
        />
      ) : (
        <RatingPlate equipment={equipment} />
      )}
      <Findings findings={findings} missing={missing} {...leaving} />
      <Section title={t(equipmentText.why)} action={!switchOn && <StatusBadge status={status} />}>
        <Inset>
          <Text>{equipmentReason(equipment, locale)}</Text>
        </Inset>
      </Section>
      {equipment.capacities.length > 0 && <CapacitySection equipment={equipment} />}
      {!switchOn && <DesignData equipment={equipment} {...leaving} />}
    </Column>
  );
}
