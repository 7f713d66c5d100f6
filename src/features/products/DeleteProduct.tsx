import type { ReactElement } from 'react';

import type { Project } from '@/core/project/project';
import type { Product } from '@/core/purchasing/product';
import { useUndoableChange } from '@/features/purchasing/useUndoableChange';
import { useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { commonText } from '@/i18n/text/common';
import { productText } from '@/i18n/text/products';
import { Question } from '@/ui/Question';

export interface DeleteProductProps {
  product: Product;
  quoteCount: number;
  usedIn: readonly Project[];
  onDeleted?: () => void;
  onCancel: () => void;
}

export function DeleteProduct({ product, quoteCount, usedIn, onDeleted, onCancel }: DeleteProductProps): ReactElement {
  const { t } = useLocale();
  const write = useUndoableChange();
  const task = useTask();
  const consequences = [
    quoteCount > 0 ? t(productText.deleteWithQuotes, { count: quoteCount }) : t(productText.deleteAlone),
    usedIn.length > 0 && t(productText.deleteUsed, { projects: usedIn.map(({ name }) => name).join(', ') }),
  ];
  const onPress = (): void =>
    task.run(async () => {
      await write({ deletedProductIds: [product.id] }, t(productText.deleted));
      onDeleted?.();
    });
  return (
    <Question
      title={t(productText.deleteTitle, { name: product.name })}
      message={task.failed ? t(commonText.writeFailed) : consequences.filter(Boolean).join(' ')}
      answers={[{ label: t(commonText.delete), kind: 'danger', busy: task.busy, onPress }]}
      onCancel={onCancel}
    />
  );
}
