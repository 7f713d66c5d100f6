import { EXCHANGE_RATES, PriceBook } from '@/state/priceBook';
import { FIRM } from '@/core/firm';
import { DATA_TABLES } from '@/storage/schema';

import { startApp } from './app';
import { euroAt } from './book';
import { BOOK, FIRM_DETAILS, fullJob } from './fullJob';
import { block } from './projects';
import { memoryDriver } from './sqlite';

export async function freshApp(bytes = undefined) {
  const driver = await memoryDriver(bytes);
  return { driver, app: await startApp(driver) };
}

/** Two projects, products, quotes and settings, and one of each kind in the bin. */
export async function filledApp() {
  const { driver, app } = await freshApp();
  await app.projects.add(fullJob());
  await app.projects.add(block({ id: 'p2', name: 'Çınar Apartmanı', provinceCode: '25', floors: 5 }));
  await app.projects.add(block({ id: 'p3', name: 'Eski iş' }));
  await app.projects.moveToBin('p3');
  await app.part(PriceBook).change(BOOK);
  await app.part(PriceBook).change({ deletedProductIds: ['untied'] });
  await app.part(PriceBook).change({ deletedQuoteIds: ['q2'] });
  app.changeSettings({ currency: 'EUR', units: { power: 'kcalH', pressure: 'kPa', flow: 'Lh' } });
  app.preferences.set(FIRM, FIRM_DETAILS);
  app.preferences.set(EXCHANGE_RATES, [euroAt(51.25)]);
  await app.services.saves.flush();
  return { driver, app };
}

/** The rows on disk, by table, read past the app's own code. Without `tables`, all that there are. */
export function onDisk({ database }, tables = undefined) {
  const select = (sql) => {
    const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql);
    return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
  };
  const names =
    tables ??
    select(`select name from sqlite_master where type = 'table' and name <> 'local_storage'`).map(({ name }) => name);
  const plain = ({ _status, _changed, data, ...columns }) => ({ ...columns, data: JSON.parse(data) });
  return Object.fromEntries(names.map((name) => [name, select(`select * from "${name}" order by id`).map(plain)]));
}

/** What a backup must carry: the user's tables, without the note of when it was made. */
export function userData(driver) {
  const tables = onDisk(driver, DATA_TABLES);
  return { ...tables, preferences: tables.preferences.filter(({ id }) => id !== 'backupStatus') };
}

/** What the screens would show. */
export async function onScreen({ latest: app }) {
  const { products, quotes } = await app.part(PriceBook).load();
  const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
  const list = byId(app.projects.list);
  const projects = await Promise.all(list.map(({ id }) => app.projects.read(id)));
  return { list, projects, products: byId(products), quotes: byId(quotes), settings: app.settings };
}

export function fillDisk(driver) {
  driver.beforeStatement = (sql) => {
    if (/^(insert|update|delete|create)/.test(sql)) throw new Error('database or disk is full');
  };
  return () => (driver.beforeStatement = () => {});
}
