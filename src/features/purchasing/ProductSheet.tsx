import type { ReactElement } from 'react';

import { findProduct } from '@/core/purchasing/book';
import {
  PRODUCT_RULES,
  PRODUCT_UNITS,
  productSchema,
  USUAL_UNITS,
  type Product,
  type ProductUnit,
} from '@/core/purchasing/product';
import { CATEGORIES, type Category } from '@/core/purchasing/terms';
import { useLocale } from '@/features/shared/contexts';
import { FormSheet } from '@/features/shared/FormSheet';
import { NumberInput } from '@/features/shared/NumberInput';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import type { Locale } from '@/i18n/locale';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { commonText } from '@/i18n/text/common';
import { productText } from '@/i18n/text/products';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';
import { TextField } from '@/ui/TextField';

import { problemsOf } from './form';
import { usePriceBook } from './useBook';
import { useCategoryWords } from './useCategoryWords';

const LABELS = {
  name: commonText.name,
  brandText: productText.brand,
  modelText: productText.model,
  nominalValue: productText.nominal,
  headM: productText.head,
  notes: commonText.notes,
};

const hasHead = (category: Category): boolean => category === 'pump' || category === 'booster';

function productUnitName(unit: ProductUnit, { t, symbol }: Locale): string {
  return unit === 'none' ? t(productText.noUnit) : unit === 'kv' ? t(productText.kvUnit) : symbol(unit);
}

export function CategoryRow(props: { value: Category; onChange: (category: Category) => void }): ReactElement {
  const words = useCategoryWords();
  const options = CATEGORIES.map((value) => ({ value, label: words[value] }));
  return <SelectRow label={useLocale().t(productText.category)} options={options} {...props} />;
}

export interface ProductSheetProps {
  /** A stored product, or the start of a new one. */
  product: Product;
  onSaved?: (product: Product) => void;
  onClose: () => void;
}

export function ProductSheet({ product, onSaved, onClose }: ProductSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const priceBook = usePriceBook();
  const form = useForm(() => ({
    ...product,
    nominalValue: fieldText(product.nominalValue, PRODUCT_RULES.nominalValue.unit, locale),
    headM: fieldText(product.headM, PRODUCT_RULES.headM.unit, locale),
    isNew: !findProduct(priceBook.book, product.id),
  }));
  const { isNew, ...draft } = form.draft;
  const { change } = form;
  const read: Product = {
    ...draft,
    name: draft.name.trim(),
    brandText: draft.brandText.trim(),
    modelText: draft.modelText.trim(),
    nominalValue: typedNumber(draft.nominalValue, PRODUCT_RULES.nominalValue, locale),
    headM: hasHead(draft.category) ? typedNumber(draft.headM, PRODUCT_RULES.headM, locale, product.headM) : null,
  };
  const problems = problemsOf(productSchema, read, locale);
  const textField = (field: 'name' | 'brandText' | 'modelText' | 'notes') => ({
    label: t(LABELS[field]),
    value: draft[field],
    error: form.tried ? problems[field] : null,
    onChangeText: (text: string) => change({ [field]: text }),
  });

  return (
    <FormSheet
      title={t(isNew ? productText.newProduct : productText.editProduct)}
      form={form}
      faultyFields={faultyLabels(LABELS, problems, locale)}
      onSave={async () => {
        await priceBook.saveProduct(read);
        onSaved?.(read);
      }}
      onClose={onClose}
    >
      <Section>
        <CategoryRow
          value={draft.category}
          onChange={(category) => change({ category, unit: draft.nominalValue ? draft.unit : USUAL_UNITS[category] })}
        />
        <TextField {...textField('name')} autoFocus={isNew && !product.name} />
        <NumberInput
          label={t(productText.nominal)}
          hint={draft.unit === 'none' ? undefined : productUnitName(draft.unit, locale)}
          rule={PRODUCT_RULES.nominalValue}
          text={draft.nominalValue}
          onText={(nominalValue) => change({ nominalValue })}
        />
        <SelectRow
          label={t(productText.unit)}
          options={PRODUCT_UNITS.map((value) => ({ value, label: productUnitName(value, locale) }))}
          value={draft.unit}
          onChange={(unit) => change({ unit })}
        />
        {hasHead(draft.category) && (
          <NumberInput
            label={t(productText.head)}
            rule={PRODUCT_RULES.headM}
            text={draft.headM}
            onText={(text) => change({ headM: text })}
          />
        )}
      </Section>
      <Section>
        <TextField {...textField('brandText')} />
        <TextField {...textField('modelText')} autoCorrect={false} />
        <TextField {...textField('notes')} multiline />
      </Section>
    </FormSheet>
  );
}
