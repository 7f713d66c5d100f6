import { screen, waitFor } from '@testing-library/react-native';

import { startApp } from '../support/app';
import { renderApp } from './support/renderApp';
import { press, type } from './support/user';

test('a factor keeps its text while it is typed past the assumed value', async () => {
  const { driver } = await renderApp({ url: '/settings/basis' });
  await press(/^Current/);
  for (const key of '70,5') await type('Zone 3', screen.getByLabelText('Zone 3').props.value + key);
  expect(screen.getByLabelText('Zone 3')).toHaveDisplayValue('70,5');
  await waitFor(async () => expect((await startApp(driver)).settings.basis.factorsWm2.current[2]).toBe(70.5));

  await type('Zone 3', '');
  expect(screen.getByLabelText('Zone 3')).toHaveDisplayValue('');
  expect(screen.getByText('75 / 70 / 70 / 65')).toBeOnTheScreen();
});

test('going back to the app’s lists can be undone', async () => {
  await renderApp({ url: '/settings/basis' });
  await press(/^Remove 45/);
  await press('Restore the app’s lists and factors');
  expect(screen.getByText(/^45.kW$/)).toBeOnTheScreen();
  await press('Undo');
  expect(screen.queryByText(/^45.kW$/)).toBeNull();
});
