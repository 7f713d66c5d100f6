import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { bookText } from '@/i18n/text/products';
import { PriceBook } from '@/state/priceBook';
import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';

/** For use inside a `BookGate`. A component that reads its `book` is wrapped in `observer`. */
export function usePriceBook(): PriceBook {
  return useApp().part(PriceBook);
}

/** The status shows a failure. */
const startLoading = (priceBook: PriceBook): void => void priceBook.load().catch(() => undefined);

/** Shows its children once products and quotes have been read, so that "none" is never said too early. */
export const BookGate = observer(function BookGate({ children }: { children: ReactNode }): ReactElement {
  const priceBook = usePriceBook();
  const { t } = useLocale();
  useEffect(() => startLoading(priceBook), [priceBook]);
  if (priceBook.status === 'loading') return <Loading />;
  if (priceBook.status === 'ready') return <>{children}</>;
  return (
    <Column flex={1} justifyContent="center" backgroundColor="$ground">
      <EmptyState icon={DatabaseZap} title={t(bookText.loadFailed)}>
        <Button kind="primary" label={t(commonText.retry)} onPress={() => startLoading(priceBook)} />
      </EmptyState>
    </Column>
  );
});
