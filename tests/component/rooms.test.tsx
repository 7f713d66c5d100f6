import { screen, within } from '@testing-library/react-native';

import { block } from '../support/projects';
import { renderApp } from './support/renderApp';
import { choose, onPlate, press, type } from './support/user';

test('a room is added after the question about like flats, and appears on the manifold', async () => {
  await renderApp({ url: '/project/p1/rooms/flat?apartmentId=u1', projects: [block()] });
  await press('Add a room');
  await press('All 6 like it');
  await type('Area', '30');
  await choose('10');
  await press('Save');
  expect(await screen.findByText(/4 circuits of 85/)).toBeOnTheScreen();

  await choose('Manifolds');
  expect(within(screen.getByTestId('manifold')).getAllByText(/Living room/)).toHaveLength(4);
});

test('a link to the radiators’ output lands on its field, and the lengths follow it', async () => {
  const project = block({ ufhEnabled: false, radiatorsEnabled: true });
  await renderApp({ url: '/project/p1/rooms?field=radiatorRatedWm', projects: [project] });
  await type('Output per metre', '1100');
  // Each flat takes 7,467 W / (1,100 / 1.374 W/m) = 9.33 m: five radiators of 1.9 m.
  expect(onPlate(/^57.m$/)).toBeOnTheScreen();
});
