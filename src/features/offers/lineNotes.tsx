import type { ReactElement } from 'react';

import type { Purchase } from '@/core/purchasing/offers';
import type { PartLine } from '@/core/purchasing/partLine';
import { isExpired } from '@/core/purchasing/quote';
import type { CalendarDate } from '@/core/purchasing/terms';
import type { Locale } from '@/i18n/locale';
import { partText } from '@/i18n/parts';
import { offersText } from '@/i18n/text/offers';
import { Badge } from '@/ui/Notice';

const MAX_NAMED_LINES = 3;

export function lineNames(lines: readonly PartLine[], locale: Locale): string {
  const names = lines
    .slice(0, MAX_NAMED_LINES)
    .map((line) => partText(line, locale).sizedName)
    .join(', ');
  const count = lines.length - MAX_NAMED_LINES;
  return count > 0 ? locale.t(offersText.andMore, { names, count }) : names;
}

/** A badge for short stock and one for expired prices, where there are any. */
export function riskBadges(purchases: readonly Purchase[], today: CalendarDate, { t }: Locale): ReactElement[] {
  const risks = {
    shortLines: purchases.filter(({ stock }) => stock === 'short').length,
    expiredLines: purchases.filter(({ quote }) => isExpired(quote, today)).length,
  };
  return (['shortLines', 'expiredLines'] as const)
    .filter((risk) => risks[risk] > 0)
    .map((risk) => <Badge key={risk} tone="warning" label={t(offersText[risk], { count: risks[risk] })} />);
}
