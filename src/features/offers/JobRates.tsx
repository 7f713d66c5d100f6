import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { editPricing } from '@/core/purchasing/edits';
import type { PricedJob } from '@/core/purchasing/job';
import { rateBetween, withRate } from '@/core/purchasing/rates';
import type { ExchangeRate } from '@/core/purchasing/terms';
import { CURRENCIES, type Currency } from '@/core/settings';
import { useProject } from '@/features/project/ProjectContext';
import { RateField } from '@/features/purchasing/RateField';
import { useApp, useLocale } from '@/features/shared/contexts';
import { rateText } from '@/i18n/money';
import { offersText } from '@/i18n/text/offers';
import { compareText } from '@/i18n/text/quotes';
import type { EditOptions } from '@/state/openProject';
import { EXCHANGE_RATES } from '@/state/priceBook';
import { SegmentedField } from '@/ui/choices';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

/** The project's own rates, so that its price never moves with a rate typed elsewhere. Shown only where one is needed. */
export const JobRates = observer(function JobRates({ job: { comparison } }: { job: PricedJob }) {
  const locale = useLocale();
  const { t } = locale;
  const { preferences, settings } = useApp();
  const { project, edit } = useProject();
  const { rates, labour } = project.purchasing.pricing;
  const [rememberedAtFirst] = useState(() => preferences.get(EXCHANGE_RATES));
  const home = comparison.currency;
  const inUse = new Set([home, labour?.currency]);
  for (const { quotes } of comparison.offers) for (const { currency } of quotes.values()) inUse.add(currency);
  const currencies = CURRENCIES.filter((currency) => inUse.has(currency) || currency === settings.currency);
  const foreign = currencies.filter((currency) => inUse.has(currency) && currency !== home);
  if (currencies.length === 1) return null;

  const remembered = preferences.get(EXCHANGE_RATES);
  const lacking = foreign.filter((currency) => !rateBetween(rates, currency, home));
  const change = (currency: Currency, next: ExchangeRate[], options?: EditOptions): void => {
    edit(editPricing({ rates: next }, home), options);
    // Compare uses the remembered rate, so clearing the project's puts that back as it was.
    const rate = rateBetween(next, currency, home) ?? rateBetween(rememberedAtFirst, currency, home);
    preferences.set(EXCHANGE_RATES, withRate(remembered, [currency, home], rate));
  };
  const takeOver = lacking.flatMap((currency) => {
    const known = rateBetween(remembered, currency, home);
    if (!known) return [];
    const label = t(compareText.useRate, { rate: rateText(known, locale) });
    return [{ label, onPress: () => change(currency, withRate(rates, [currency, home], known)) }];
  });
  return (
    <>
      <Section title={t(offersText.rates)}>
        {foreign.map((currency) => (
          <RateField
            key={currency}
            foreign={currency}
            home={home}
            rates={rates}
            onChange={(next, options) => change(currency, next, options)}
          />
        ))}
        <SegmentedField
          label={t(offersText.priceIn)}
          options={currencies.map((value) => ({ value, label: value }))}
          value={home}
          onChange={(currency) => edit(editPricing({}, currency))}
        />
      </Section>
      {lacking.length > 0 && (
        <Notice
          tone="missing"
          message={t(offersText.ratesNeeded, { currencies: lacking.join(', ') })}
          actions={takeOver}
        />
      )}
    </>
  );
});
