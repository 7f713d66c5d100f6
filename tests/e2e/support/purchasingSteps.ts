import { expect } from '@playwright/test';

import { commonText } from '@/i18n/text/common';
import { offersText, offerText } from '@/i18n/text/offers';
import { quoteText } from '@/i18n/text/quotes';

/** Brings a row of a long list into the page by scrolling, as a thumb would. */
export async function scrollTo(app, testId) {
  const row = app.byId(testId);
  const { width, height } = app.page.viewportSize();
  await app.page.mouse.move(width - 200, height / 2 + 60);
  await expect(async () => {
    if ((await row.count()) === 0) await app.page.mouse.wheel(0, 300);
    await expect(row).toHaveCount(1, { timeout: 150 });
    // A row at the edge of what is rendered can be dropped again.
    await row.scrollIntoViewIfNeeded({ timeout: 2000 });
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  return row;
}

export const priceField = async (app, lineKey) =>
  (await scrollTo(app, `price-${lineKey}`)).getByRole('textbox').first();

/** From the Offers screen and back to it. `prices` is by line key, in the order of the list. */
export async function enterOffer(app, { supplier, currency, shipping, discount, vat, prices }) {
  await app.tap(offersText.enterOffer);
  await app.type(quoteText.supplier, supplier);
  if (currency) await app.radio(currency).click();
  if (shipping) await app.type(quoteText.shipping, shipping);
  if (discount || vat) await app.tap(quoteText.terms);
  if (discount) await app.type(quoteText.discount, discount);
  if (vat) await app.radio(quoteText[vat]).click();
  for (const [lineKey, price] of Object.entries(prices)) await (await priceField(app, lineKey)).fill(String(price));
  await app.tap(commonText.save);
  await expect(app.page.getByRole('heading', { name: app.t(offerText.newOffer) })).toHaveCount(0);
  await expect(app.byId('supplier-offer').filter({ hasText: supplier })).toBeVisible();
}
