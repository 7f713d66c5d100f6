import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { findEquipment } from '@/core/design/plant/equipment';
import type { OwnLine } from '@/core/project/purchasing';
import { editLine, updateOwnLine, removeOwnLine } from '@/core/purchasing/edits';
import type { PartLine } from '@/core/purchasing/partLine';
import { ownLineKey } from '@/core/purchasing/parts';
import { COUNT_RULE, QUANTITY_RULE } from '@/core/purchasing/terms';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { useUndoToast } from '@/features/project/useUndoToast';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { partText } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { partsText } from '@/i18n/text/parts';
import { Button } from '@/ui/Button';
import { ToggleRow } from '@/ui/choices';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { LineProduct } from './LineProduct';
import { OwnLineSheet } from './OwnLineSheet';

/** One line of the parts list. Its edits take effect as they are made. */
export function LineSheet({ line, onClose }: { line: PartLine; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { project, design, edit } = useProject();
  const offerUndo = useUndoToast();
  const [renaming, setRenaming] = useState(false);
  const text = partText(line, locale);
  const own = project.purchasing.ownLines.find((candidate) => ownLineKey(candidate) === line.key);
  const equipment = line.equipmentKey === null ? null : findEquipment(design.equipment, line.equipmentKey);
  const quantity = { label: t(partsText.quantityIn, { unit: text.unit }), rule: QUANTITY_RULE };
  const remove = (removed: OwnLine): void => {
    edit(removeOwnLine(removed));
    onClose();
    offerUndo(t(partsText.lineDeleted));
  };

  return (
    <Sheet
      title={text.sizedName}
      subtitle={dotted(line.tag, text.figures)}
      onClose={onClose}
      footer={<Button kind="primary" fill label={t(commonText.done)} onPress={onClose} />}
    >
      <Section>
        {own ? (
          <NumberField
            {...quantity}
            required
            value={own.quantity}
            onChange={(value, options) => value !== null && edit(updateOwnLine({ ...own, quantity: value }), options)}
          />
        ) : (
          <NumberField
            {...quantity}
            rule={line.unit === 'm' ? QUANTITY_RULE : COUNT_RULE}
            fallback={{ kind: 'calculated', value: line.calculated }}
            value={line.typedQuantity}
            onChange={(value, options) => edit(editLine(line.key, { quantity: value }), options)}
          />
        )}
        <ToggleRow
          label={t(partsText.strike)}
          description={t(partsText.strikeHint)}
          value={line.struck}
          onChange={(struck) => edit(editLine(line.key, { struck }))}
        />
        {own && <ListRow icon={Pencil} title={t(partsText.editLine)} onPress={() => setRenaming(true)} />}
        {own && (
          <ListRow icon={Trash2} colour="danger" title={t(commonText.delete)} end={false} onPress={() => remove(own)} />
        )}
      </Section>
      {equipment && (
        <Findings
          findings={equipment.findings.filter(({ severity }) => severity === 'warning')}
          missing={equipment.missing}
          onLeave={onClose}
        />
      )}
      <LineProduct line={line} onLeave={onClose} />
      {renaming && <OwnLineSheet line={own} onClose={() => setRenaming(false)} />}
    </Sheet>
  );
}
