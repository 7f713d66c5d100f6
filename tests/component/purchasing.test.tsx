import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { unfinishedOffersIn } from '@/features/offers/unfinishedOffer';
import { draftOfTerms, plainTerms } from '@/features/quotes/termsDraft';
import { createLocale } from '@/i18n/locale';
import { EXCHANGE_RATES, PriceBook } from '@/state/priceBook';

import { startApp } from '../support/app';
import { euroAt, product, quote } from '../support/book';
import { block } from '../support/projects';
import { fillDisk, freshApp } from '../support/store';
import { priced } from '../support/threeJobs';
import { willPickOnAndroid } from './support/datePicker';
import { renderApp } from './support/renderApp';
import { onPlate, press, type } from './support/user';

const storedBook = async (driver) => (await startApp(driver)).part(PriceBook).load();

test('a quote that cannot be written stays in its form, and is saved with its date on the next try', async () => {
  const { driver, app } = await freshApp();
  const boiler = product();
  await app.part(PriceBook).change({ products: [boiler], quotes: [quote({ productId: boiler.id })] });
  await renderApp({ url: `/compare/${boiler.id}`, driver });
  await press('Add a quote');
  await type('Supplier', 'Öz Işık');
  await type('Unit price', '999,99');
  await press(/^Stock and notes/);
  await type('Stock quantity', '4');
  // Late in the evening, when the day in UTC may already be another.
  const picked = new Date(2027, 0, 3, 23, 30);
  const picker = screen.getAllByLabelText(/^Stock date(:|$)/).at(-1);
  await act(async () => {
    if (Platform.OS === 'ios') return fireEvent(picker, 'change', { nativeEvent: { timestamp: picked.getTime() } });
    willPickOnAndroid(picked);
    fireEvent.press(picker);
  });

  const freeDisk = fillDisk(driver);
  await press('Save');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('ranked-quote', { includeHiddenElements: true })).toHaveLength(1);

  freeDisk();
  await press('Save');
  await waitFor(() => expect(screen.getAllByTestId('ranked-quote')).toHaveLength(2));
  const saved = (await storedBook(driver)).quotes.find(({ supplier }) => supplier === 'Öz Işık');
  expect(saved).toMatchObject({ unitPrice: 99_999, stockQty: 4, stockDate: '2027-01-03' });
});

test('an offer asks before it is left unsaved, and once saved prices the job', async () => {
  const { driver } = await renderApp({ url: '/project/p1/offers', projects: [block()] });
  await press('Enter an offer');
  await type('Supplier', 'Yıldız');
  fireEvent.changeText(within(screen.getByTestId('price-boiler')).getByLabelText('Unit price'), '85.000');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  await press('Cancel');
  await press('Save');
  expect(await screen.findByTestId('supplier-offer')).toHaveTextContent(/Yıldız85,000\.00/);
  expect((await storedBook(driver)).products).toMatchObject([{ name: 'Boiler', nominalValue: 60, unit: 'kW' }]);
});

async function pricedApp(changes) {
  const { driver, app } = await freshApp();
  const { project, book } = priced(block(), changes);
  await app.projects.add(project);
  await app.part(PriceBook).change(book);
  return { driver, app, open: () => renderApp({ url: '/project/p1/offers', driver }) };
}

test('editing one supplier’s offer leaves another’s unfinished one alone', async () => {
  const { app, open } = await pricedApp({ lines: 1 });
  const draft = { ...draftOfTerms(plainTerms('TRY'), createLocale('en')), supplier: 'Çağ Isı', prices: {}, stocks: {} };
  app.preferences.set(unfinishedOffersIn('p1'), [{ supplier: '', draft, products: [] }]);
  await app.services.saves.flush();
  await open();
  fireEvent.press(await screen.findByTestId('supplier-offer'));
  await type('Shipping', '500');
  await press('Save');
  await screen.findByTestId('supplier-offer');
  await press('Continue');
  expect(await screen.findByLabelText('Supplier')).toHaveDisplayValue('Çağ Isı');
});

test('labour without its rate makes the price incomplete, and a refused rate spares the remembered one', async () => {
  const { driver, app, open } = await pricedApp({ labour: { amount: 500_000, currency: 'EUR' }, rates: [] });
  const remembered = [{ ...euroAt(48), date: '2026-12-01' }];
  app.preferences.set(EXCHANGE_RATES, remembered);
  await app.services.saves.flush();
  await open();
  await type('1 EUR in TRY', '5');
  await waitFor(() => expect(screen.getByTestId('plate')).not.toHaveTextContent(/incomplete/));
  await type('1 EUR in TRY', '5x');
  expect(onPlate(/\(incomplete\)$/)).toBeOnTheScreen();
  expect((await startApp(driver)).preferences.get(EXCHANGE_RATES)).toEqual(remembered);
});

test('a refused entry does not make an old rate today’s', async () => {
  const { open } = await pricedApp({
    labour: { amount: 500_000, currency: 'EUR' },
    rates: [{ ...euroAt(48), date: '2026-12-01' }],
  });
  const { driver } = await open();
  await type('1 EUR in TRY', '5');
  await type('1 EUR in TRY', '5x');
  expect((await startApp(driver)).preferences.get(EXCHANGE_RATES)).toMatchObject([{ rate: 48, date: '2026-12-01' }]);
});
