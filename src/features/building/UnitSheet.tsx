import type { ReactElement } from 'react';

import { designDraft } from '@/core/design/draft';
import { updateById } from '@/core/lists';
import { BUILDING_RULES, withOccupants, type Apartment } from '@/core/project/building';
import { q } from '@/core/units';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { TextEntry } from '@/features/shared/TextEntry';
import { floorName, unitName } from '@/i18n/names';
import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import type { EditOptions } from '@/state/openProject';
import { Button } from '@/ui/Button';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

export interface UnitSheetProps {
  unit: Apartment;
  /** Its place among the project's apartments. */
  index: number;
  focusOccupants: boolean;
  onClose: () => void;
}

function UnitPlate({ index }: { index: number }): ReactElement | null {
  const { t, parts } = useLocale();
  const loadW = designDraft(useLatestProject()).loads.flatsW[index];
  return loadW === undefined ? null : <Plate label={t(buildingText.heatLoad)} {...parts(q(loadW / 1000, 'kW'))} />;
}

export function UnitSheet({ unit, index, focusOccupants, onClose }: UnitSheetProps): ReactElement {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const change = (changes: Partial<Apartment>, options: EditOptions): void =>
    edit((current) => ({ ...current, apartments: updateById(current.apartments, unit.id, changes) }), options);
  const { occupants } = unit;
  const othersDiffer =
    occupants !== null && project.apartments.some((other) => other.kind !== 'shop' && other.occupants !== occupants);
  return (
    <Sheet
      title={unitName(unit, locale)}
      subtitle={floorName(unit.floor, locale)}
      onClose={onClose}
      pinned={<UnitPlate index={index} />}
      footer={<Button fill kind="primary" label={t(commonText.done)} onPress={onClose} />}
    >
      <Section footnote={project.loadOverrideKw === null ? undefined : t(editorText.unscaled)}>
        <NumberField
          label={t(buildingText.netArea)}
          rule={BUILDING_RULES.areaM2}
          required
          value={unit.areaM2}
          onChange={(areaM2, options) => areaM2 !== null && change({ areaM2 }, options)}
        />
        {unit.kind !== 'shop' && (
          <NumberField
            label={t(buildingText.occupants)}
            hint={t(occupants === null ? editorText.occupantsMissing : editorText.occupantsHint)}
            rule={BUILDING_RULES.occupants}
            autoFocus={focusOccupants}
            value={occupants}
            onChange={(value, options) => change({ occupants: value }, options)}
          />
        )}
        <TextEntry
          label={t(commonText.name)}
          placeholder={unitName({ ...unit, label: '' }, locale)}
          value={unit.label}
          onChange={(label, options) => change({ label }, options)}
        />
      </Section>
      {othersDiffer && (
        <Button
          label={t(editorText.applyToAll, { count: occupants })}
          onPress={() => edit((current) => ({ ...current, apartments: withOccupants(current.apartments, occupants) }))}
        />
      )}
    </Sheet>
  );
}
