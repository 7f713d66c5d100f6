import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { G } from 'react-native-svg';

import { designOf } from '@/core/design/design';
import { centreOf } from '@/documents/diagram/geometry';
import { diagramOf } from '@/documents/diagram/scene';
import { onScreen, stageOf } from '@/features/diagram/lens';
import { createLocale } from '@/i18n/locale';
import { groupTransform } from '@/platform/canvas';

import { block } from '../support/projects';
import { renderApp } from './support/renderApp';

// Compiling it for the first time can take longer than a test may.
beforeAll(() => void require('@/features/diagram/DiagramScreen'), 300_000);

const VIEWPORT = { width: 360, height: 500 };

async function openDiagram(project) {
  await renderApp({ url: '/project/p1/diagram', projects: [project] });
  const stage = await screen.findByTestId('diagram-stage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: VIEWPORT } });
}

test('a screen reader hears each node with its status, and opens its sheet', async () => {
  await openDiagram(block({ loadOverrideKw: 70, boilerCountOverride: 1, boilerKwOverride: 35 }));
  expect(screen.getByRole('button', { name: /^B1 .*Disabled$/ })).toBeOnTheScreen();
  const boiler = screen.getByRole('button', { name: /^K1 Boiler, 35.kW.*Warning$/ });
  fireEvent(boiler, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByTestId('finding-boilersShort')).toBeOnTheScreen();
});

test('a drag moves a node only while the layout is edited', async () => {
  const project = block();
  const { arrangement, sheet } = diagramOf(project, designOf(project), createLocale('en'));
  const { x, y } = centreOf(onScreen(arrangement.plan.nodes[0].box, stageOf(VIEWPORT, sheet).fitted));
  const at = (state, right) => ({
    state,
    x: x + right,
    y,
    numberOfPointers: 1,
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  });
  const dragBoiler = () =>
    act(async () => {
      fireGestureHandler(getByGestureTestId('diagram-pan'), [
        at(State.BEGAN, 0),
        at(State.ACTIVE, 10),
        at(State.ACTIVE, 50),
        at(State.END, 50),
      ]);
    });
  await openDiagram(project);
  await dragBoiler();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Edit layout' })));
  await dragBoiler();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Reset layout' })).toBeEnabled());
});

test('a group keeps its transform when Reanimated hands the settled props to React', () => {
  const props = groupTransform(1.5, -200, 40);
  render(
    <Svg>
      <G testID="moved" {...props} />
    </Svg>,
  );
  expect(screen.getByTestId('moved').props.matrix.map((entry) => entry + 0)).toEqual([1.5, 0, 0, 1.5, -200, 40]);
  expect(props.matrix).toEqual([1.5, 0, 0, 1.5, -200, 40]);
});
