import { screen, within } from '@testing-library/react-native';

import { giveTypicalRooms } from '@/core/project/typicalRooms';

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

const openFurnished = (path, changes = {}) =>
  renderApp({ url: `/project/p1/${path}`, projects: [giveTypicalRooms('2+1')(block(changes))] });

test('comparing a room’s three sources of loss keeps what was entered for each', async () => {
  await openFurnished('rooms/room?apartmentId=u1&roomId=r1&scope=likeFlats');
  await choose('From walls');
  await type('Outer wall length', '16');
  await choose('Type it');
  await type('Heat loss', '2500');
  await choose('From area');
  await choose('From walls');
  expect(screen.getByLabelText('Outer wall length')).toHaveDisplayValue('16');
  await choose('Type it');
  expect(screen.getByLabelText('Heat loss')).toHaveDisplayValue('2500');
});

test('under a typed project load a new room says that its loss is scaled, and keeps a chosen covering', async () => {
  await renderApp({
    url: '/project/p1/rooms/flat?apartmentId=u1&scope=likeFlats',
    projects: [block({ loadOverrideKw: 56 })],
  });
  await press('Add a room');
  await type('Area', '30');
  await type('Heat loss', '1000');
  // Each flat drops from 7,467 W to 6,227 W, so 1,000 W × 56 ÷ 37.36.
  expect(screen.getAllByTestId('plate').at(-1)).toHaveTextContent(/1,499.WScaled to the typed project load/);
  await choose('Carpet');
  await press(/Living room$/);
  await choose('Kitchen');
  await press('Save');
  expect((await screen.findAllByTestId('room-row'))[0]).toHaveTextContent(/Kitchen.*Carpet.*1,499.WTyped · Scaled/s);
});
