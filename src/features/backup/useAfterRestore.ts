import { router } from 'expo-router';

import { useLocale } from '@/features/shared/contexts';
import { backupText } from '@/i18n/text/files';
import { useToast } from '@/ui/Toast';

/** Shows the projects that are now there. */
export function useAfterRestore(): () => void {
  const { t } = useLocale();
  const toast = useToast();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    toast({ message: t(backupText.restored) });
  };
}
