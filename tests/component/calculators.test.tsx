import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { startApp } from '../support/app';
import { renderApp } from './support/renderApp';
import { choose, onPlate, press, type } from './support/user';

test('a calculator answers as it is typed in, draws its curve and hands its text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ url: '/calculator/pump' });
  await type('Heat load', '100');
  expect(onPlate(/^4\.3/)).toBeOnTheScreen();

  await choose('Pro mode');
  fireEvent(screen.getByTestId('chart', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(screen.getByText(/^Duty point: 4\.3/)).toBeOnTheScreen();

  await press('Share');
  fireEvent.press(screen.getAllByRole('button', { name: 'Share' }).at(-1));
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Circulation pump: 4\.3 m³\/h/) });
});

test('a typed volume takes the place of the example’s occupants, but not of typed ones, and a restart finds both', async () => {
  const { driver } = await renderApp({ url: '/calculator/tank' });
  await type('Installed volume', '300');
  expect(screen.getByLabelText('Occupants')).toHaveDisplayValue('');
  await type('Occupants', '10');
  await type('Installed volume', '400');
  expect(screen.getByText(/100.L short/)).toBeOnTheScreen();

  await waitFor(async () => {
    const { preferences } = await startApp(driver);
    expect(preferences.get({ key: 'calculator:tank' }).inputs).toMatchObject({ occupants: 10, volumeL: 400 });
  });
});
