import { fireEvent, screen, within } from '@testing-library/react-native';

import { updateById } from '@/core/lists';

import { block } from '../support/projects';
import { renderApp } from './support/renderApp';
import { type } from './support/user';

const openSheet = async (key) => {
  fireEvent.press(await screen.findByTestId(`equipment-${key}`));
  return within(screen.getByTestId('equipment-detail'));
};

test('a vessel shows its reason and working, and warns of a typed volume that is too small', async () => {
  await renderApp({ url: '/project/p1/draft', projects: [block()] });
  const sheet = await openSheet('expansion:main');
  expect(sheet.getByText(/^Water grows as it warms/)).toBeOnTheScreen();
  fireEvent.press(sheet.getByRole('button', { name: 'How was this calculated?' }));
  expect(sheet.getByText(/System water volume/)).toBeOnTheScreen();
  expect(sheet.getByTestId('picture-pressureWindow')).toBeOnTheScreen();
  await type('Volume', '8');
  expect(sheet.queryByTestId('picture-pressureWindow')).toBeNull();
  expect(sheet.getByText(/^GT1: the assigned 8.L is/)).toBeOnTheScreen();
});

test('a tank without occupants links to the flat that lacks them', async () => {
  const whole = block({ tankEnabled: true });
  const project = { ...whole, apartments: updateById(whole.apartments, 'u3', { occupants: null }) };
  await renderApp({ url: '/project/p1/draft', projects: [project] });
  const sheet = await openSheet('pump:tank');
  fireEvent.press(sheet.getByRole('button', { name: 'Fill it in' }));
  expect(await screen.findByLabelText('Occupants')).toHaveDisplayValue('');
  expect(screen).toHavePathname('/project/p1/building');
  expect(screen).toHaveSearchParams(expect.objectContaining({ field: 'occupants', apartmentId: 'u3' }));
});
