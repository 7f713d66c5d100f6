import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Landmark from 'lucide-react-native/icons/landmark';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo, useState, type ReactElement } from 'react';

import { interner } from '@/core/design/interner';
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
import type { Locale } from '@/i18n/locale';
import { equipmentText, plantText } from '@/i18n/text/plantSettings';
import { regulationCaveat, regulationHeading, regulationText } from '@/i18n/text/regulations';
import { Inset } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { EquipmentDetail } from './EquipmentDetail';
import { EquipmentRow, type EquipmentRowProps } from './EquipmentRow';

const GROUPS = ['boilerRoom', 'pressure', 'circuits', 'hotWater'] as const;

function groupOf(kind: EquipmentKind): (typeof GROUPS)[number] {
  if (/tank|recirculation|potable/.test(kind)) return 'hotWater';
  if (/ufh|radiators/.test(kind)) return 'circuits';
  return /expansion|safetyValve/.test(kind) ? 'pressure' : 'boilerRoom';
}

type Row = Omit<EquipmentRowProps, 'onOpen'>;
type Open = EquipmentRowProps['onOpen'];

/** Sections get the same plain data for as long as they say the same, so an edit renders only those that change. */
const sameRows = interner<Row[]>(2 * (GROUPS.length + 1));
const sameRegulations = interner<Regulation[]>(1);

function rowsOf(items: Equipment[], locale: Locale): Row[] {
  return sameRows(
    items.map((item) => ({
      equipmentKey: item.key,
      tag: tagRange(item),
      name: equipmentName(item, locale),
      summary: item.switchOn ? '' : equipmentSummary(item, locale) || locale.t(equipmentText.notSized),
      status: item.status,
    })),
  );
}

const listed = (rows: Row[], onOpen: Open) =>
  rows.map((row) => <EquipmentRow key={row.equipmentKey} {...row} onOpen={onOpen} />);

const Group = memo(function Group({ title, rows, onOpen }: { title: string; rows: Row[]; onOpen: Open }) {
  return <Section title={title}>{listed(rows, onOpen)}</Section>;
});

interface FurtherProps {
  projectId: string;
  regulations: Regulation[];
  leftOut: Row[];
  onOpen: Open;
}

const Further = memo(function Further({ projectId, regulations, leftOut, onOpen }: FurtherProps) {
  const { t } = useLocale();
  const count = regulations.length;
  return (
    <Section>
      <ListRow
        icon={Thermometer}
        title={t(plantText.title)}
        subtitle={t(plantText.link)}
        onPress={() => router.push(`/project/${projectId}/plant`)}
      />
      {count > 0 && (
        <Disclosure icon={Landmark} title={t(regulationHeading)} subtitle={t(equipmentText.reminders, { count })}>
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
        {listed(leftOut, onOpen)}
      </Disclosure>
    </Section>
  );
});

/** The whole plant as sections of the system draft, one row for each kind of equipment. */
export function EquipmentList(): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = openKey === null ? null : findEquipment(design.equipment, openKey);
  const close = (): void => setOpenKey(null);
  const groups = groupsOf(installedEquipment(design.equipment), ({ kind }) => groupOf(kind));
  const leftOut = design.equipment.filter(({ status, number }) => status === 'disabled' && number === 1);
  return (
    <>
      {GROUPS.filter((group) => groups.has(group)).map((group) => (
        <Group
          key={group}
          title={locale.t(equipmentText[group])}
          rows={rowsOf(groups.get(group)!, locale)}
          onOpen={setOpenKey}
        />
      ))}
      <Further
        projectId={project.id}
        regulations={sameRegulations(design.plant.regulations)}
        leftOut={rowsOf(leftOut, locale)}
        onOpen={setOpenKey}
      />
      {open && (
        <Sheet title={equipmentName(open, locale)} onClose={close}>
          <EquipmentDetail equipmentKey={open.key} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}
