import { screen, within } from '@testing-library/react-native';

import { block } from '../support/projects';
import { HEATING } from '../unit/network/support';
import { house } from '../unit/rooms/support';
import { renderApp } from './support/renderApp';
import { choose, press } from './support/user';

const open = (project, query = '') => renderApp({ url: `/project/p1/network${query}`, projects: [project] });

test('one flat’s branch size can be given to every flat', async () => {
  await open(block({ floors: 1, flats: 2 }));
  await press(/^Flat 2, Ø32/);
  await press(/^Branch/);
  await choose(/^Ø40/);
  await press('Use Ø40 in every flat');
  expect(within(screen.getByTestId('segment-plate')).getByText('Ø40')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Flat 1, Ø40/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a pump’s link lands on its critical path, and a house shows its radiators’ presets', async () => {
  await open(house(60, 1, HEATING.radiator), '?field=radiators');
  expect(await screen.findByText('Where the pressure goes')).toBeOnTheScreen();
  expect(screen.queryByText('Heat meter')).toBeNull();
  await choose('Balancing');
  expect(screen.getAllByText(/^Kv 0\.2/)).toHaveLength(3);
});

test('without loops or radiators it says where to go', async () => {
  await open(block({ ufhEnabled: false }));
  await press('Rooms & circuits');
  await screen.findByTestId('flats-row');
  expect(screen).toHavePathname('/project/p1/rooms');
});
