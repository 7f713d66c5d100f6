import { isZero } from 'dinero.js/bigint';
import type { ReactElement } from 'react';

import { PURCHASING_RULES, type Pricing } from '@/core/project/purchasing';
import { editPricing } from '@/core/purchasing/edits';
import type { PricedJob } from '@/core/purchasing/job';
import { money, type Money } from '@/core/purchasing/money';
import { CHARGE_RULE } from '@/core/purchasing/terms';
import type { Currency } from '@/core/settings';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { AmountInput } from '@/features/purchasing/AmountInput';
import { typedAmount } from '@/features/purchasing/form';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { useEntry } from '@/features/shared/useEntry';
import { coverageText } from '@/i18n/jobTotals';
import { amountFieldText, moneyText } from '@/i18n/money';
import { entryText } from '@/i18n/text/entry';
import { offersText } from '@/i18n/text/offers';
import { partsText } from '@/i18n/text/parts';
import type { EditOptions } from '@/state/openProject';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

type Labour = Pricing['labour'];

interface LabourFieldProps {
  labour: Labour;
  currency: Currency;
  onChange: (labour: Labour, options: EditOptions) => void;
}

/** Takes effect as it is typed. It stays in the currency that it was typed in until it is cleared. */
function LabourField({ labour, currency: jobCurrency, onChange }: LabourFieldProps): ReactElement {
  const locale = useLocale();
  const currency = labour?.currency ?? jobCurrency;
  const { typed, type, end } = useEntry(labour, onChange);
  const inForce = typed?.value && money(typed.value.amount, typed.value.currency);
  const onText = (text: string): void => {
    const amount = typedAmount(text, CHARGE_RULE);
    type(text, Number.isNaN(amount) ? {} : { value: amount === null ? null : { amount, currency } });
  };
  return (
    <AmountInput
      label={locale.t(offersText.labour)}
      hint={locale.t(offersText.withoutVat)}
      errorHint={inForce ? locale.t(entryText.stillInUse, { value: moneyText(inForce, locale) }) : undefined}
      rule={CHARGE_RULE}
      currency={currency}
      text={typed?.text ?? (labour ? amountFieldText(labour.amount, locale) : '')}
      onText={onText}
      onBlur={end}
    />
  );
}

/** From the cost of the plan to the client's price. */
export function ClientPrice({ job }: { job: PricedJob }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { project, edit } = useProject();
  const { pricing } = project.purchasing;
  const { costing, offer, plan } = job;
  const change = (changes: Partial<Pricing>, options: EditOptions): void =>
    edit(editPricing(changes, offer.currency), options);
  const row = (label: string, amount: Money, note?: string) => (
    <ValueRow label={label} note={note} value={moneyText(amount, locale)} />
  );
  const vatUnstated = plan.orders.some(({ purchases }) => purchases.some(({ quote }) => quote.vatPct === null));
  return (
    <>
      <Section title={t(offersText.yourPrice)}>
        <LabourField
          labour={pricing.labour}
          currency={offer.currency}
          onChange={(labour, options) => change({ labour }, options)}
        />
        <NumberField
          label={t(offersText.marginRate)}
          rule={PURCHASING_RULES.marginPct}
          value={pricing.marginPct}
          onChange={(marginPct, options) => change({ marginPct }, options)}
        />
        <NumberField
          label={t(offersText.clientVat)}
          rule={PURCHASING_RULES.vatPct}
          value={pricing.vatPct}
          onChange={(vatPct, options) => change({ vatPct }, options)}
        />
      </Section>
      <Section title={t(offersText.breakdown)} footnote={vatUnstated ? t(offersText.unstatedVat) : undefined}>
        {row(t(partsText.materials), costing.materials, t(offersText.withoutVat))}
        {row(t(offersText.labour), costing.labour, offer.labour ? undefined : t(offersText.noRate))}
        {row(t(offersText.margin), costing.margin)}
        {!isZero(costing.rounding) && row(t(offersText.rounding), costing.rounding)}
        {row(t(offersText.subtotal), offer.subtotal)}
        {row(t(offersText.vatAt, { pct: q(offer.vatPct, 'pct') }), offer.vat)}
        {row(t(offersText.grandTotal), offer.total, coverageText(job, locale))}
      </Section>
    </>
  );
}
