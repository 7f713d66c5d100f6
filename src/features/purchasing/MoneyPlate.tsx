import type { ReactElement } from 'react';

import { currencyOf, type Money } from '@/core/purchasing/money';
import { useLocale } from '@/features/shared/contexts';
import { amountDigits, CURRENCY_SYMBOLS } from '@/i18n/money';
import { Plate, type PlateProps } from '@/ui/Plate';

export function MoneyPlate({
  amount,
  ...plate
}: Omit<PlateProps, 'number' | 'unit'> & { amount: Money }): ReactElement {
  const locale = useLocale();
  return <Plate {...plate} number={amountDigits(amount, locale)} unit={CURRENCY_SYMBOLS[currencyOf(amount)]} />;
}
