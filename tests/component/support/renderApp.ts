import { renderRouter } from 'expo-router/testing-library';

import { startApp } from '../../support/app';
import { memoryDriver } from '../../support/sqlite';

let mockDriver;
jest.mock('@/storage/expoDriver', () => ({ openExpoDriver: async () => mockDriver }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

/** The whole app on its real routes and a real SQLite, which holds `projects` to begin with. */
export async function renderApp({ url = '/', projects = [], driver = undefined } = {}) {
  jest.useRealTimers();
  mockDriver = driver ?? (await memoryDriver());
  for (const project of projects) await (await startApp(mockDriver)).projects.add(project);
  renderRouter('src/app', { initialUrl: url });
  return { driver: mockDriver };
}
