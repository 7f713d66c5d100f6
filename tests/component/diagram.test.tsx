import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { G } from 'react-native-svg';

import { groupTransform } from '@/platform/canvas';

import { block } from '../support/projects';
import { renderApp } from './support/renderApp';

// Jest cannot run `import()`, so the route gets the screen without waiting for it.
jest.mock('@/features/diagram/routes', () => {
  // The router's test library swaps Reanimated for a mock that has no working shared values.
  jest.dontMock('react-native-reanimated');
  const Screen = require('@/features/diagram/DiagramScreen').default;
  return { DiagramSection: () => <Screen fullScreen={false} />, FullScreenDiagram: () => <Screen fullScreen /> };
});

async function openDiagram(project) {
  await renderApp({ url: '/project/p1/diagram', projects: [project] });
  const stage = await screen.findByTestId('diagram-stage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } });
}

test('a screen reader hears each node with its status, and opens its sheet', async () => {
  await openDiagram(block({ loadOverrideKw: 70, boilerCountOverride: 1, boilerKwOverride: 35 }));
  expect(screen.getByRole('button', { name: /^B1 .*Disabled$/ })).toBeOnTheScreen();
  const boiler = screen.getByRole('button', { name: /^K1 Boiler, 35.kW.*Warning$/ });
  fireEvent(boiler, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByTestId('finding-boilersShort')).toBeOnTheScreen();
});

test('a drag moves a node only while the layout is edited', async () => {
  await openDiagram(block());
  const dragFromMiddle = () =>
    act(async () => {
      fireGestureHandler(getByGestureTestId('diagram-pan'), [
        { state: State.BEGAN, x: 180, y: 215, translationX: 0, translationY: 0 },
        { state: State.ACTIVE, x: 190, y: 215, translationX: 0, translationY: 0 },
        { state: State.ACTIVE, x: 230, y: 215, translationX: 0, translationY: 0 },
        { state: State.END, x: 230, y: 215, velocityX: 0, velocityY: 0 },
      ]);
    });
  await dragFromMiddle();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Edit layout' }));
  await dragFromMiddle();
  expect(screen.getByRole('button', { name: 'Reset layout' })).toBeEnabled();
});

test('a group keeps its transform when Reanimated hands the settled props to React', () => {
  const props = groupTransform(1.5, -200, 40);
  render(
    <Svg>
      <G testID="moved" {...props} />
    </Svg>,
  );
  expect(screen.getByTestId('moved').props.matrix).toEqual([1.5, 0, 0, 1.5, -200, 40]);
  expect(props.matrix).toEqual([1.5, 0, 0, 1.5, -200, 40]);
});
