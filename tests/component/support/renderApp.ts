import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { startApp } from '../../support/app';
import { memoryDriver } from '../../support/sqlite';

let mockDriver;
jest.mock('@/storage/expoDriver', () => ({ openExpoDriver: async () => mockDriver }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

// The router's test library swaps Reanimated for a mock that is slow to compile and has no working shared values.
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
jest.dontMock('react-native-reanimated');

// A screen is compiled when it is first opened.
configure({ asyncUtilTimeout: 30_000 });

/** The whole app on its real routes and a real SQLite, which holds `projects` to begin with. */
export async function renderApp({ url = '/', projects = [], driver = undefined } = {}) {
  jest.useRealTimers();
  mockDriver = driver ?? (await memoryDriver());
  for (const project of projects) await (await startApp(mockDriver)).projects.add(project);
  renderRouter('src/app', { initialUrl: url });
  return { driver: mockDriver };
}
