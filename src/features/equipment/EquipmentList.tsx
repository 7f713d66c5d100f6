import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Landmark from 'lucide-react-native/icons/landmark';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactElement } from 'react';

import {
  findEquipment,
  installedEquipment,
  tagRange,
  type Equipment,
  type EquipmentKind,
} from '@/core/design/plant/equipment';
import type { Regulation } from '@/core/design/plant/regulations';
import { groupsOf } from '@/core/lists';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { equipmentName, equipmentSummary } from '@/i18n/equipment';
import { equipmentText, plantText } from '@/i18n/text/plantSettings';
import { regulationCaveat, regulationHeading, regulationText } from '@/i18n/text/regulations';
import { Inset } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { EquipmentDetail } from './EquipmentDetail';
import { EquipmentRow } from './EquipmentRow';

const GROUPS = ['boilerRoom', 'pressure', 'circuits', 'hotWater'] as const;

function groupOf(kind: EquipmentKind): (typeof GROUPS)[number] {
  if (/tank|recirculation|potable/.test(kind)) return 'hotWater';
  if (/ufh|radiators/.test(kind)) return 'circuits';
  return /expansion|safetyValve/.test(kind) ? 'pressure' : 'boilerRoom';
}

interface PlantRowsProps {
  projectId: string;
  equipment: Equipment[];
  regulations: Regulation[];
  onOpen: (key: string) => void;
}

function PlantRows({ projectId, equipment, regulations, onOpen }: PlantRowsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const groups = groupsOf(installedEquipment(equipment), ({ kind }) => groupOf(kind));
  const leftOut = equipment.filter(({ status, number }) => status === 'disabled' && number === 1);
  const row = (item: Equipment): ReactElement => (
    <EquipmentRow
      key={item.key}
      equipmentKey={item.key}
      tag={tagRange(item)}
      name={equipmentName(item, locale)}
      summary={item.switchOn ? '' : equipmentSummary(item, locale) || t(equipmentText.notSized)}
      status={item.status}
      onOpen={onOpen}
    />
  );
  return (
    <>
      {GROUPS.filter((group) => groups.has(group)).map((group) => (
        <Section key={group} title={t(equipmentText[group])}>
          {groups.get(group)!.map(row)}
        </Section>
      ))}
      <Section>
        <ListRow
          icon={Thermometer}
          title={t(plantText.title)}
          subtitle={t(plantText.link)}
          onPress={() => router.push(`/project/${projectId}/plant`)}
        />
        {regulations.length > 0 && (
          <Disclosure
            icon={Landmark}
            title={t(regulationHeading)}
            subtitle={t(equipmentText.reminders, { count: regulations.length })}
          >
            {regulations.map((regulation) => (
              <Inset key={regulation}>
                <Text>{t(regulationText[regulation])}</Text>
              </Inset>
            ))}
            <Inset>
              <Text kind="caption">{t(regulationCaveat)}</Text>
            </Inset>
          </Disclosure>
        )}
        <Disclosure icon={CircleMinus} title={t(equipmentText.leftOut)}>
          {leftOut.map(row)}
        </Disclosure>
      </Section>
    </>
  );
}

/** The whole plant as sections of the system draft, one row for each kind of equipment. */
export function EquipmentList(): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { equipment, plant } = design;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = openKey === null ? null : findEquipment(design.equipment, openKey);
  const close = (): void => setOpenKey(null);
  return (
    <>
      <PlantRows projectId={project.id} equipment={equipment} regulations={plant.regulations} onOpen={setOpenKey} />
      {open && (
        <Sheet title={equipmentName(open, locale)} onClose={close}>
          <EquipmentDetail equipmentKey={open.key} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}
