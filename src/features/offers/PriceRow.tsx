import { memo } from 'react';
import type { TextInput } from 'react-native';

import { QUOTE_RULES } from '@/core/purchasing/quote';
import type { Currency } from '@/core/settings';
import { AmountInput } from '@/features/purchasing/AmountInput';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import type { Locale } from '@/i18n/locale';
import { dotted, partText, productMake, productRating } from '@/i18n/parts';
import { offerText } from '@/i18n/text/offers';
import { Column } from '@/ui/layout';

import type { OfferRow } from './offerDraft';

/** The product's own name and rating, since the price is for the product even where the design has moved on. */
export function rowLabel({ line, product }: OfferRow, locale: Locale): string {
  return dotted(line.tag, product.name, productRating(product, locale), productMake(product));
}

export interface PriceRowProps {
  row: OfferRow;
  index: number;
  price: string;
  /** Null while stock is not being entered. */
  stock: string | null;
  currency: Currency;
  /** The line's own terms, where they differ from the offer's. */
  ownTerms: string;
  tried: boolean;
  onText: (field: 'prices' | 'stocks', productId: string, text: string) => void;
  onInput: (index: number, input: TextInput | null) => void;
  onNext: (index: number) => void;
}

export const PriceRow = memo(function PriceRow(props: PriceRowProps) {
  const { row, index, price, stock, currency, ownTerms, tried, onText, onInput, onNext } = props;
  const locale = useLocale();
  const label = rowLabel(row, locale);
  const chain = { inputRef: (input: TextInput | null) => onInput(index, input), onNext: () => onNext(index) };
  return (
    <Column testID={`price-${row.line.key}`}>
      <AmountInput
        label={label}
        times={partText(row.line, locale).quantity}
        hint={dotted(row.product.notes.slice(0, 80), ownTerms)}
        rule={QUOTE_RULES.unitPrice}
        currency={currency}
        insist={tried}
        text={price}
        onText={(text) => onText('prices', row.product.id, text)}
        {...chain}
      />
      {stock !== null && (
        <NumberInput
          label={locale.t(offerText.stockFor, { name: row.product.name })}
          rule={QUOTE_RULES.stockQty}
          text={stock}
          onText={(text) => onText('stocks', row.product.id, text)}
        />
      )}
    </Column>
  );
});
