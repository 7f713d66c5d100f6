import { findProduct } from '@/core/purchasing/book';
import type { ClientOffer } from '@/core/purchasing/clientOffer';
import { fitOf } from '@/core/purchasing/ties';
import { priceJob } from '@/core/purchasing/job';
import { minorOf, type Money } from '@/core/purchasing/money';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import { amountDigits, CURRENCY_SYMBOLS, moneyText, rateText } from '@/i18n/money';
import { productRating } from '@/i18n/parts';
import type { Phrase } from '@/i18n/phrase';
import { dotted } from '@/i18n/strings';
import { statusText } from '@/i18n/text/common';
import { offersText } from '@/i18n/text/offers';
import { clientOfferText as text, columnText, reportText } from '@/i18n/text/papers';

import { heading, present, table, type Block, type Paper } from './blocks';
import { missingNotices, paperOf, signatures } from './paper';
import { listedParts, quantityText, rowsByCategory, type ListedPart } from './parts';
import { columnsIn, type Cell, type Column, type Row } from './table';

const isSomething = (amount: Money | null): amount is Money => amount !== null && minorOf(amount) !== 0n;

function partColumns({ locale }: Job): Column[] {
  const column = columnsIn(locale);
  return [
    column(columnText.number),
    column(text.description),
    column(columnText.quantity, 'none'),
    column(columnText.unit),
  ];
}

/** A price is that of the product, so the client is told where the product is not what the design has. */
function figuresOf({ line, figures }: ListedPart, { book, design, locale }: Job): string {
  const product = findProduct(book, line.productId);
  if (!product || !['undersized', 'differs'].includes(fitOf(line, product, design))) return figures;
  return locale.t(text.misfit, { product: productRating(product, locale), design: figures });
}

function partCells(part: ListedPart, job: Job): Cell[] {
  return [{ value: part.sizedName, note: dotted(part.make, figuresOf(part, job)) }, quantityText(part, job), part.unit];
}

function priceTable(offer: ClientOffer, parts: readonly ListedPart[], job: Job, totalLabel: string): Block {
  const { locale } = job;
  const { t } = locale;
  const sold = new Map(offer.lines.map((line) => [line.line.key, line]));
  const digits = (amount: Money): string => amountDigits(amount, locale);
  const sum = (label: string, amount: Money): Cell[] => [null, label, null, null, null, digits(amount)];
  const moneyColumn = (title: Phrase): Column => ({
    title: `${t(title)}\u00a0(${CURRENCY_SYMBOLS[offer.currency]})`,
    right: true,
  });
  const goods = rowsByCategory(
    parts.filter(({ line }) => sold.has(line.key)),
    (part) => {
      const { unitPrice, amount } = sold.get(part.line.key)!;
      return [...partCells(part, job), digits(unitPrice), digits(amount)];
    },
  );
  const services = present<Row>(
    isSomething(offer.shipping) && sum(t(text.shipping), offer.shipping),
    isSomething(offer.labour) && sum(t(offersText.labour), offer.labour),
  );
  return table({
    columns: [...partColumns(job), moneyColumn(columnText.unitPrice), moneyColumn(columnText.amount)],
    rows: [...goods, ...(services.length > 0 ? [{ group: t(text.services) }, ...services] : [])],
    totals: [
      sum(t(offersText.subtotal), offer.subtotal),
      sum(t(offersText.vatAt, { pct: q(offer.vatPct, 'pct') }), offer.vat),
      sum(totalLabel, offer.total),
    ],
  });
}

/** Of the priced job it reads only the offer, which holds no supplier, cost or margin. */
export function clientOffer(job: Job): Paper {
  const { project, design, book, currency, locale, firm } = job;
  const { t } = locale;
  const { offer } = priceJob(project, design, book, currency);
  const parts = listedParts(job);
  const unpricedKeys = new Set(offer.unpriced.map(({ key }) => key));
  const unpriced = parts.filter(({ line }) => unpricedKeys.has(line.key));
  const priced = offer.lines.length > 0 || isSomething(offer.labour);
  const gaps = present(
    unpriced.length > 0 && (priced ? t(text.unpriced, { count: unpriced.length }) : t(text.noPrices)),
    offer.labour === null && t(text.labourLeftOut),
  );
  const totalLabel = t(gaps.length > 0 ? text.partialTotal : text.total);
  const terms = present(
    priced && t(text.withoutVat),
    ...offer.rates.map((rate) => t(text.rate, { rate: rateText(rate, locale) })),
    !!project.purchasing.plantRoomOnly && t(reportText.plantRoomOnly),
    t(reportText.notListed),
    ...(firm.offerTerms ?? '').split('\n').map((term) => term.trim()),
  );
  const figures = [
    { label: totalLabel, value: moneyText(offer.total, locale) },
    { label: t(offersText.withoutVat), value: moneyText(offer.subtotal, locale) },
  ];
  return paperOf(
    job,
    text.title,
    present<Block>(
      priced && { kind: 'plate', facts: figures },
      ...missingNotices(job),
      gaps.length > 0 && { kind: 'notice', tone: 'missing', title: t(statusText.missing), text: gaps.join(' ') },
      priced && priceTable(offer, parts, job, totalLabel),
      unpriced.length > 0 && priced && heading(t(text.unpricedLines)),
      unpriced.length > 0 &&
        table({ columns: partColumns(job), rows: rowsByCategory(unpriced, (part) => partCells(part, job)) }),
      heading(t(text.terms)),
      { kind: 'bullets', items: terms },
      signatures(
        { label: t(text.offeredBy), value: present(firm.name, firm.engineer).join('\n') },
        { label: t(text.acceptedBy), value: project.client },
      ),
    ),
  );
}
