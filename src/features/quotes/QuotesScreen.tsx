import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { observer } from 'mobx-react-lite';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';

import { findProduct } from '@/core/purchasing/book';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useLocale } from '@/features/shared/contexts';
import { commonText, tabText } from '@/i18n/text/common';
import { compareText, quoteText } from '@/i18n/text/quotes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, useIsTablet } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { SearchField } from '@/ui/TextField';

import { Compare } from './Compare';
import { QuoteList } from './QuoteList';
import { QuoteSheet } from './QuoteSheet';

const Quotes = observer(function Quotes() {
  const { t } = useLocale();
  const { book } = usePriceBook();
  const tablet = useIsTablet();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [editing, setEditing] = useState<Quote | 'new' | null>(null);
  const selected = tablet ? findProduct(book, selectedId) : null;
  const compare = useCallback(
    ({ id }: Product) => (tablet ? setSelectedId(id) : router.push(`/compare/${id}`)),
    [tablet],
  );
  const create = (): void => setEditing('new');
  const show = ({ productId }: Quote): void => {
    if (editing === 'new') setQuery('');
    setSelectedId(productId);
  };

  const list = (
    <Screen
      title={t(tabText.quotes)}
      scroll={false}
      pinned={<SearchField label={t(quoteText.searchQuotes)} value={query} onChangeText={setQuery} />}
      footer={<Button kind="primary" fill icon={Plus} label={t(quoteText.newQuote)} onPress={create} />}
    >
      <QuoteList book={book} query={searched} selected={selected} onCompare={compare} onOpen={setEditing} />
    </Screen>
  );
  const detail = selected ? (
    <Compare key={selected.id} product={selected} />
  ) : (
    <Column flex={1} justifyContent="center">
      <EmptyState icon={Scale} title={t(compareText.chooseTitle)} />
    </Column>
  );
  return (
    <>
      {book.quotes.length > 0 ? (
        <SplitView list={list} detail={detail} />
      ) : (
        <Screen title={t(tabText.quotes)}>
          <EmptyState icon={ReceiptText} title={t(quoteText.emptyTitle)} message={t(quoteText.empty)}>
            <Button kind="primary" icon={Plus} label={t(commonText.create)} onPress={create} />
          </EmptyState>
        </Screen>
      )}
      {editing && (
        <QuoteSheet quote={editing === 'new' ? undefined : editing} onSaved={show} onClose={() => setEditing(null)} />
      )}
    </>
  );
});

export function QuotesScreen(): ReactElement {
  return (
    <BookGate>
      <Quotes />
    </BookGate>
  );
}
