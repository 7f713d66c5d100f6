import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import { BASIS_RULES, type SizeList } from '@/core/project/basis';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { goToField } from '@/features/shared/fieldLinks';
import { ListRow } from '@/ui/rows';

/** Shows the sizes that the suggestion chose from, and leads to their editor. */
export function SizeListRow({ list, title }: { list: SizeList; title: string }): ReactElement {
  const { project } = useProject();
  const { parts } = useLocale();
  const sizes = project.basis[list].map((size) => parts(q(size, BASIS_RULES[list].unit)));
  return (
    <ListRow
      icon={ListOrdered}
      title={title}
      subtitle={`${sizes.map(({ number }) => number).join(' / ')} ${sizes[0]!.unit}`}
      onPress={() => goToField(project.id, { screen: 'basis', field: list })}
    />
  );
}
