import { memo } from 'react';
import type { TextInput } from 'react-native';

import { QUOTE_RULES } from '@/core/purchasing/quote';
import type { Currency } from '@/core/settings';
import { AmountInput } from '@/features/purchasing/AmountInput';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import type { Locale } from '@/i18n/locale';
import { partText, productMake, productRating } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { quoteText } from '@/i18n/text/quotes';
import { MarkedTitle } from '@/ui/DetailRow';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import type { OfferRow } from './offerDraft';

/** The product's own name and rating, since the price is for the product even where the design has moved on. */
export function rowLabel({ line, product }: OfferRow, locale: Locale): string {
  return dotted(line.tag, product.name, productRating(product, locale));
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
  const { line, product } = row;
  const details = dotted(productRating(product, locale), productMake(product), product.notes);
  return (
    <Column testID={`price-${line.key}`} role="group" aria-label={rowLabel(row, locale)}>
      <Column paddingHorizontal="$l" paddingTop="$m">
        <MarkedTitle mark={line.tag} title={product.name} />
        {!!details && <Text kind="caption">{details}</Text>}
      </Column>
      <AmountInput
        label={locale.t(quoteText.unitPrice)}
        times={partText(line, locale).quantity}
        hint={ownTerms}
        rule={QUOTE_RULES.unitPrice}
        currency={currency}
        insist={tried}
        text={price}
        onText={(text) => onText('prices', product.id, text)}
        inputRef={(input) => onInput(index, input)}
        onNext={() => onNext(index)}
      />
      {stock !== null && (
        <NumberInput
          label={locale.t(quoteText.stockQty)}
          rule={QUOTE_RULES.stockQty}
          text={stock}
          onText={(text) => onText('stocks', product.id, text)}
        />
      )}
    </Column>
  );
});
