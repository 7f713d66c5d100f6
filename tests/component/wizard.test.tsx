import { fireEvent, screen } from '@testing-library/react-native';

import { startApp } from '../support/app';
import { block } from '../support/projects';
import { renderApp } from './support/renderApp';
import { onPlate, press, type } from './support/user';

test('the wizard makes a project, and a restart finds it', async () => {
  const { driver } = await renderApp();
  await press('Create');
  await type('Project name', 'Işık Sitesi');
  await press(/Province or district/);
  await type('Name or plate code', 'ANKARA');
  await press(/^Ankara/);
  await press('Next');
  await type('Number of floors', '3');
  for (let step = 2; step < 5; step++) await press('Next');
  await press('Finish');

  expect(await screen.findByText('I understand')).toBeOnTheScreen();
  const [stored] = (await startApp(driver)).projects.list;
  expect(stored.name).toBe('Işık Sitesi');
  expect(stored.loadKw).toBeCloseTo(44.8, 9);
});

test('the draft follows an override, warns, and undoes it', async () => {
  await renderApp({ url: '/project/p1/draft', projects: [block()] });
  await type('Heat load', '70');
  expect(onPlate(/^2 × 45/)).toBeOnTheScreen();
  await type('Number of boilers', '1');
  expect(screen.getByText(/10.kW short/)).toBeOnTheScreen();
  await press('Undo');
  expect(screen.queryByText(/10.kW short/)).toBeNull();
});

test('choosing the same place again keeps its typed temperature', async () => {
  await renderApp({ url: '/project/p1/building', projects: [block({ outdoorOverrideC: -15 })] });
  await press(/Province or district/);
  await type('Name or plate code', '06');
  fireEvent(screen.getByLabelText('Name or plate code'), 'submitEditing');
  expect(await screen.findByLabelText('Design outdoor temperature')).toHaveDisplayValue('-15');
});
