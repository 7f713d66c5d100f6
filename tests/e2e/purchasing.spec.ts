import { designOf } from '@/core/design/design';
import { partsOf } from '@/core/purchasing/parts';

import { block } from '../support/projects';
import { expect, TABLET, test } from './support/fixtures';
import { enterOffer, priceField, scrollTo } from './support/purchasingSteps';

const lira = (kurus) => new RegExp(`${(kurus / 100).toLocaleString('en-GB', { minimumFractionDigits: 2 })}.TL`);

async function fillQuote(app, supplier, price, shipping = '') {
  await app.type('Supplier', supplier);
  await app.type('Unit price', price);
  await app.type('Shipping', shipping);
}

async function save(app) {
  const sheets = app.page.locator('[aria-modal=true]');
  const title = await sheets.last().getAttribute('aria-label');
  await app.tap('Save');
  await expect(app.page.getByRole('heading', { name: title })).toHaveCount(0);
}

test('acceptance 10: 1,100 with no shipping ranks above 1,000 + 200', async ({ app, page }) => {
  await app.tab('quotes');
  await app.tap('Create');
  await fillQuote(app, 'Yıldız Tesisat', '1.000', '200');
  await app.tap('Save');
  await expect(app.text('Check: Product')).toBeVisible();
  await app.tap('Choose a product');
  await app.tap('New product');
  await app.type('Name', 'Kazan');
  await save(app);
  await save(app);
  await app.tap('New quote');
  await app.tap('Choose a product');
  await app.tap('Kazan');
  await fillQuote(app, 'Öz Işık', '1,100', '0');
  await save(app);

  await page.reload();
  await app.tap('Compare: Kazan');
  const ranking = app.byId('ranked-quote');
  await expect(app.field('Quantity needed')).toHaveValue('1');
  await expect(ranking).toHaveText([/^1Öz Işık1,100\.00.TLCheapest/, /^2Yıldız Tesisat1,200\.00.TL\+100\.00.TL/]);
  await app.type('Quantity needed', 3);
  await expect(app.plate()).toContainText(/3,200\.00 TLYıldız Tesisat/);

  await app.tap('Add a quote');
  await app.type('Supplier', 'oz isi');
  await app.tap('Öz Işık');
  await app.type('Unit price', '19,99');
  await app.radio('EUR').click();
  await app.tap('Discount, VAT and validity');
  await app.tap('7 days');
  await page.getByLabel('Valid until', { exact: true }).last().fill('2020-03-01');
  await app.tap('Stock and notes');
  await app.type('Stock quantity', 2);
  await app.tap('Close');
  await app.tap('Cancel');
  await save(app);
  await expect(app.plate()).toContainText('No overall winner');
  await app.type('1 EUR in TRY', 50);
  await expect(app.plate()).toContainText(
    /2,998\.50 TLÖz Işık · Expired 01 Mar 2020 · Stock short: 2 · 1.EUR = 50.TRY \(/,
  );
});

test('the Ankara job: three offers, one in euros, become the cheapest split and a client’s price', async ({
  app,
  page,
}) => {
  const path = await app.createProject({ floors: 8, flats: 3 });
  await app.section('draft');
  await app.toggle('Hot-water tank').click();
  await app.section('offers');
  const project = block({ floors: 8, flats: 3, tankEnabled: true });
  const lines = partsOf(project, designOf(project));
  const quantityOf = Object.fromEntries(lines.map(({ key, quantity }) => [key, quantity]));

  // One supplier prices everything, from the keyboard alone: Enter leads from price to price.
  const listPrice = (key) => ({ boiler: 150_000, tank: 100_000 })[key] ?? (/pipe/i.test(key) ? 50 : 2000);
  await app.tap('Enter an offer');
  await app.type('Supplier', 'Başkent Mekanik');
  await app.type('Shipping', '5.000');
  await app.tap('Discount, VAT and validity');
  await app.type('Discount, %', '40+5');
  await app.radio('Excluded').click();
  await (await priceField(app, 'boiler')).click();
  for (const { key } of lines) {
    await expect(await priceField(app, key)).toBeFocused();
    await page.keyboard.insertText(listPrice(key).toLocaleString('tr-TR'));
    await page.keyboard.press('Enter');
  }
  // The phone closes the app while the supplier's PDF is open, and nothing has to be typed again.
  await expect(app.plate()).toContainText(`${lines.length} of ${lines.length} lines priced`);
  await app.saved();
  await page.goto(`${path}/offers`);
  await app.tap('Continue');
  await app.tap('Save');
  // In kuruş, without VAT. 40+5 leaves 57 %.
  const net = (keys) => keys.reduce((sum, key) => sum + listPrice(key) * 57 * quantityOf[key], 500_000);
  const gross = (kurus) => (kurus * 12) / 10;
  const everything = Object.keys(quantityOf);
  await expect(app.byId('supplier-offer')).toContainText(lira(gross(net(everything))));

  // Against 102,600 a boiler and 68,400 a tank with VAT.
  const prices = { boiler: '99.000', tank: '90.000' };
  await enterOffer(app, { supplier: 'Anadolu Isı', shipping: '1.200', vat: 'vatIncluded', prices });
  const inEuros = { boiler: '1.900', tank: '1.000,50' };
  await enterOffer(app, { supplier: 'Avrupa Isı', currency: 'EUR', shipping: '100', vat: 'vatOnTop', prices: inEuros });
  await expect(app.byId('supplier-offer').last()).toContainText(/11,641\.20.€.*No rate/);
  await expect(app.byId('order')).toHaveCount(2);

  await app.type('1 EUR in TRY', '50');
  await app.type('Labour', '90.000');
  await app.field('Labour').blur();
  await app.type('Labour', '250.000,555');
  await expect(app.text(/Still using 90,000.00\sTL/)).toBeVisible();
  await app.type('Labour', '250.000');
  await app.type('Margin on cost', '10');
  await app.saved();
  await page.reload();
  const rest = net(everything.filter((key) => key !== 'boiler' && key !== 'tank'));
  await expect(app.byId('supplier-offer').first()).toContainText(/Başkent Mekanik.*Best single supplier/);
  await expect(app.byId('order')).toHaveText([lira(gross(rest)), /Anadolu Isı397,200\.00/, /Avrupa Isı126,060\.00/]);
  const cost = rest + 33_100_000 + 10_505_000 + 25_000_000;
  await expect(app.plate()).toContainText(lira(Math.round(gross((cost * 11) / 10))));
  await expect(app.plate()).toContainText(/All \d+ lines priced · 1.EUR = 50.TRY/);

  await expect(app.button('Continue')).toHaveCount(0);
  await app.tap('Buy from');
  await app.radio('Başkent Mekanik').click();
  await expect(app.byId('plan-total')).toContainText(lira(gross(net(everything))));
  await app.section('parts');
  await app.tap('Add a line');
  await app.type('Name', 'Baca seti');
  await save(app);
  await expect(app.plate()).toContainText(/\(incomplete\).*1 of \d+ lines has no price/);
});

test.describe('tablet', () => {
  test.use(TABLET);

  test('an undersized product warns on the diagram, follows an edit, and leaves its line when deleted', async ({
    app,
    page,
  }) => {
    const path = await app.createProject({ floors: 8, flats: 3 });
    await app.section('parts');
    await (await scrollTo(app, 'part-pump:ufh')).click();
    await app.tap('Make a product from this line');
    await app.tap('Add a quote');
    await fillQuote(app, 'Yıldız Tesisat', '48.000');
    await save(app);
    await app.tap('Done');
    await app.saved();

    await page.goto('/products');
    await app.tap('Underfloor pump');
    await expect(app.byId('product')).toBeVisible();
    await expect(app.button('Işık Sitesi')).toBeVisible();
    await app.tap('Edit product');
    await app.type('Nominal capacity', '300');
    await app.tap('Unit');
    await app.radio('L/min').click();
    await save(app);
    await app.tap('Işık Sitesi');
    await expect(app.byId('part-pump:ufh')).toContainText(/18.m³\/h.*Product too small/s);
    await app.section('diagram');
    await expect(page.getByRole('button', { name: /Underfloor pump.*Warning/ }).first()).toBeAttached();
    await app.saved();

    await page.goto('/products');
    await app.tap('Underfloor pump');
    await app.tap('Delete product');
    await expect(app.text(/Its 1 quote will be deleted with it\. It is used in: Işık Sitesi/)).toBeVisible();
    await app.tap('Delete');
    await expect(app.text('No products yet')).toBeVisible();
    await app.tap('Undo');
    await expect(app.byId('product')).toContainText('1 quote');
    await app.tap('Delete product');
    await app.tap(/^Delete$/);
    await expect(app.text('No products yet')).toBeVisible();
    await page.goto(`${path}/parts`);
    await expect(app.byId('part-pump:ufh')).toContainText(/1.pc.*18.m³\/h.*Product deleted/s);
  });
});
