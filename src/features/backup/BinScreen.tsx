import Building2 from 'lucide-react-native/icons/building-2';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { ReadFailure } from '@/features/shared/ReadFailure';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import type { Locale } from '@/i18n/locale';
import { binText } from '@/i18n/text/files';
import { bringBack, deleteForGood, listBin, type BinItem } from '@/state/bin';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Question } from '@/ui/Question';
import { ListRow } from '@/ui/rows';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';

const ICONS = { project: Building2, product: Package, quote: ReceiptText };

function nameOf(item: BinItem): string {
  if (item.kind === 'project') return item.summary.name;
  return item.kind === 'product' ? item.product.name : item.quote.supplier;
}

function kindOf(item: BinItem, { t }: Locale): string {
  if (item.kind === 'project') return t(binText.project);
  if (item.kind === 'quote') return t(binText.quoteFor, { product: item.product.name });
  return item.quotes.length > 0 ? t(binText.productWithQuotes, { count: item.quotes.length }) : t(binText.product);
}

function BinRow(props: { item: BinItem; onBringBack: () => void; onDelete: () => void }): ReactElement {
  const { item, onBringBack, onDelete } = props;
  const locale = useLocale();
  const { t, date } = locale;
  const name = nameOf(item);
  return (
    <ListRow
      testID="bin-row"
      icon={ICONS[item.kind]}
      title={name}
      subtitle={`${kindOf(item, locale)}\n${t(binText.deletedOn, { day: date(item.deletedAt) })}`}
      actions={
        <>
          <IconButton label={t(binText.bringBack, { name })} icon={Undo2} onPress={onBringBack} />
          <IconButton label={t(binText.deleteOne, { name })} icon={Trash2} colour="danger" onPress={onDelete} />
        </>
      }
    />
  );
}

export function BinScreen(): ReactElement {
  const app = useApp();
  const { t } = useLocale();
  const toast = useToast();
  const task = useTask();
  const [items, setItems] = useState<BinItem[] | Error | null>(null);
  const [doomed, setDoomed] = useState<BinItem[] | null>(null);
  const load = useCallback(() => listBin(app).then(setItems, setItems), [app]);
  useEffect(() => void load(), [load]);
  if (items instanceof Error) return <ReadFailure error={items} onRetry={load} />;

  const recover = (item: BinItem): void =>
    task.run(async () => {
      await bringBack(app, item);
      await load();
      toast({ message: t(binText.broughtBack, { name: nameOf(item) }) });
    });
  const destroy = (chosen: BinItem[]): void =>
    task.run(() =>
      deleteForGood(app, chosen)
        .then(load)
        .finally(() => setDoomed(null)),
    );
  const filled = items !== null && items.length > 0;
  return (
    <Screen
      title={t(binText.title)}
      onBack={() => goBack('/settings')}
      scroll={items?.length === 0}
      pinned={task.failed ? <WriteFailure /> : undefined}
      footer={
        filled ? <Button fill kind="danger" label={t(binText.emptyBin)} onPress={() => setDoomed(items)} /> : undefined
      }
    >
      {items === null && <Loading />}
      {items?.length === 0 && <EmptyState icon={Trash2} title={t(binText.emptyTitle)} message={t(binText.empty)} />}
      {filled && (
        <List
          items={items}
          keyOf={({ kind, id }) => `${kind}:${id}`}
          row={(item) => <BinRow item={item} onBringBack={() => recover(item)} onDelete={() => setDoomed([item])} />}
        />
      )}
      {doomed && (
        <Question
          title={t(binText.deleteTitle)}
          message={
            doomed.length === 1
              ? t(binText.deleteNamed, { name: nameOf(doomed[0]!) })
              : t(binText.deleteAll, { count: doomed.length })
          }
          answers={[{ kind: 'danger', label: t(binText.delete), busy: task.busy, onPress: () => destroy(doomed) }]}
          onCancel={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
