import { observer } from 'mobx-react-lite';

import { basisKey } from '@/core/project/basis';
import { setting } from '@/core/project/project';
import { useProject } from '@/features/project/ProjectContext';
import { useApp, useLocale } from '@/features/shared/contexts';
import { projectsText } from '@/i18n/text/projects';
import { Notice } from '@/ui/Notice';

/** Offers the lists and factors from Settings to a project whose own differ. */
export const BasisOffer = observer(function BasisOffer() {
  const { basis } = useApp().settings;
  const { project, edit } = useProject();
  const { t } = useLocale();
  if (basisKey(project.basis) === basisKey(basis)) return null;
  const takeOver = { label: t(projectsText.takeOverBasis), onPress: () => edit(setting({ basis })) };
  return <Notice tone="note" message={t(projectsText.basisDiffers)} actions={[takeOver]} />;
});
