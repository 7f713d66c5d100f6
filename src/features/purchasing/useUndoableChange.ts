import { undoOf, type BookChange } from '@/core/purchasing/book';
import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { bookText } from '@/i18n/text/products';
import { useToast } from '@/ui/Toast';

import { usePriceBook } from './useBook';

/** Writes a change to products and quotes, then says so and offers Undo. It throws if the write fails. */
export function useUndoableChange(): (change: BookChange, message: string) => Promise<void> {
  const priceBook = usePriceBook();
  const toast = useToast();
  const { t } = useLocale();
  return async (change, message) => {
    const reverse = undoOf(priceBook.book, change);
    await priceBook.change(change);
    const undo = (): void =>
      void priceBook
        .change(reverse)
        .catch(() => toast({ message: t(bookText.undoFailed), action: { label: t(commonText.retry), onPress: undo } }));
    toast({ message, action: { label: t(commonText.undo), onPress: undo } });
  };
}
