import { useMemo } from 'react';

import type { CategoryWords } from '@/core/purchasing/listing';
import { CATEGORIES } from '@/core/purchasing/terms';
import { useLocale } from '@/features/shared/contexts';
import { categoryNames } from '@/i18n/text/partNames';

export function useCategoryWords(): CategoryWords {
  const { t } = useLocale();
  return useMemo(
    () => Object.fromEntries(CATEGORIES.map((category) => [category, t(categoryNames[category])])) as CategoryWords,
    [t],
  );
}
