import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { writeProjectFile } from '@/core/files/projectFile';

import { startApp } from '../support/app';
import { block } from '../support/projects';
import { fillDisk, filledApp, freshApp, onScreen, userData } from '../support/store';
import { native } from './support/nativeFiles';
import { renderApp } from './support/renderApp';
import { onPlate, press, type } from './support/user';

async function sharedBy(button) {
  await press(button);
  await waitFor(() => expect(native.share).toHaveBeenCalled());
  return native.share.mock.lastCall;
}

function willPick(uri, content = native.files.get(uri)) {
  native.files.set(uri, content);
  native.pickFile.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'picked' }] });
}

test('a project goes out through the share sheet, and comes back through the picker as a copy', async () => {
  const { driver } = await renderApp({ projects: [block()] });
  await press('Actions: Işık Sitesi');
  await press('Export the project file');
  const [uri, { mimeType }] = await sharedBy('Export');
  expect([uri, mimeType]).toEqual(['cache/Işık Sitesi.json', 'application/json']);
  await waitFor(() => expect(screen.queryByText('Include purchase prices')).toBeNull());

  willPick('cut', native.files.get(uri).slice(0, 900));
  await press('Import a project');
  expect(await screen.findByText(/cut off/)).toBeOnTheScreen();
  willPick(uri, new Uint8Array([0xef, 0xbb, 0xbf, ...native.files.get(uri)]));
  await press('Choose another file');
  await press('Import');
  await screen.findByText('I understand');
  expect((await startApp(driver)).projects.list.map(({ name }) => name).sort()).toEqual([
    'Işık Sitesi',
    'Işık Sitesi (2)',
  ]);
});

test('an import that cannot be written says so, adds nothing, and works on the next try', async () => {
  const { driver } = await renderApp();
  native.pickFile.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Import a project');
  willPick('file', new TextEncoder().encode(writeProjectFile(block())));
  await press('Import a project');
  const freeDisk = fillDisk(driver);
  await press('Import');
  expect(await screen.findByText(/could not be saved, and nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('No projects yet', { includeHiddenElements: true })).toBeTruthy();
  freeDisk();
  await press('Import');
  await screen.findByText('I understand');
  expect((await startApp(driver)).projects.list).toHaveLength(1);
});

test('a backup that is shared from one phone restores on another', async () => {
  const source = await filledApp();
  await renderApp({ url: '/settings/data', driver: source.driver });
  const [uri] = await sharedBy('Back up');
  await waitFor(() => expect(screen.queryByText('None yet')).toBeNull());
  screen.unmount();

  const { driver } = await renderApp({ url: '/settings/data', projects: [block({ id: 'mine', name: 'Benimki' })] });
  willPick(uri);
  await press(/^Restore from a backup/);
  await press('Restore');
  await screen.findByText('Çınar Apartmanı');
  expect(screen.queryByText('Benimki')).toBeNull();
  expect(userData(driver)).toEqual(userData(source.driver));
});

test('an edit that could not be saved is written when the app goes to the background', async () => {
  const listeners = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.push(listener);
    return { remove: () => undefined };
  });
  const { driver } = await renderApp({ url: '/project/p1/draft', projects: [block()] });
  const freeDisk = fillDisk(driver);
  await type('Heat load', '70');
  await screen.findByText('Your last changes are not saved');
  freeDisk();
  await act(async () => listeners.forEach((listener) => listener('background')));
  await waitFor(() => expect(screen.queryByText('Your last changes are not saved')).toBeNull());
  expect((await (await startApp(driver)).projects.read('p1')).loadOverrideKw).toBe(70);
});

test('a project that breaks its screen leaves the others usable and the data as it was', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const projects = [block({ id: 'broken', name: 'Bozuk', plant: null }), block()];
  const { driver } = await renderApp({ url: '/project/broken/draft', projects });
  await screen.findByText('This screen ran into a problem');
  await press('Projects');
  await press(/^Işık Sitesi/);
  await screen.findByText('I understand');
  expect(onPlate(/^44\.8/)).toBeOnTheScreen();
  expect((await onScreen(await startApp(driver))).projects).toEqual(projects);
  quiet.mockRestore();
});

test('a newer database is not opened, and its file can be shared', async () => {
  const { driver } = await freshApp();
  await driver.exec('pragma user_version = 99');
  native.files.set('documents/SQLite/plumbcalc.db', driver.database.export());
  await renderApp({ driver });
  await screen.findByText('Update the app to open your data');
  const [uri] = await sharedBy('Save the data file');
  expect(native.files.get(uri)).toBe(native.files.get('documents/SQLite/plumbcalc.db'));
});
