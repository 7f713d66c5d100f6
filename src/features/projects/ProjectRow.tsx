import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';

import { placeName, placeOf } from '@/core/data/places';
import type { ProjectSummary } from '@/core/design/summary';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { projectsText } from '@/i18n/text/projects';
import { IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/rows';

export interface ProjectRowProps {
  summary: ProjectSummary;
  selected: boolean;
  onOpen: () => void;
  onActions: () => void;
}

export function ProjectRow({ summary, selected, onOpen, onActions }: ProjectRowProps): ReactElement {
  const { t, quantity, date } = useLocale();
  return (
    <ListRow
      testID="project-row"
      title={summary.name}
      subtitle={`${placeName(placeOf(summary))} · ${date(summary.updatedAt)}`}
      value={quantity(q(summary.loadKw, 'kW'))}
      selected={selected}
      onPress={onOpen}
      actions={
        <IconButton
          label={t(projectsText.actionsFor, { name: summary.name })}
          icon={EllipsisVertical}
          colour="muted"
          onPress={onActions}
        />
      }
    />
  );
}
