import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { diagramLayoutSchema, moveNode, resetLayout } from '@/core/project/diagram';
import { defaultArrangement, nodeBox, rearranged, symbolBoxes } from '@/documents/diagram/arrangement';
import { diagramOf } from '@/documents/diagram/scene';
import { createLocale } from '@/i18n/locale';

import { block } from '../../support/projects';
import { boxesOfRoute, clashes, routeFaults } from './clashes';
import { plantOf } from './plants';

const FULL = { tankEnabled: true, radiatorsEnabled: true, boilerCountOverride: 3, tankCountOverride: 2 };
const [SEPARATED, EXCHANGED] = [false, true].map(
  (exchangerEnabled) => plantOf(block({ ...FULL, exchangerEnabled })).plan,
);

const arranged = (plan, moved) => rearranged(defaultArrangement(plan), moved);
const nodeOf = (plan, wanted) => plan.nodes.find(({ id }) => id === wanted);
const cornerOf = (project, id) => {
  const { arrangement } = diagramOf(project, designOf(project), createLocale('en'));
  const { left, top } = nodeBox(nodeOf(arrangement.plan, id), arrangement);
  return [left, top];
};

test('wherever nodes are moved, every pipe is right-angled and ends on its own two ports', () => {
  const step = fc.integer({ min: -60, max: 60 }).map((steps) => steps * 10);
  for (const plan of [SEPARATED, EXCHANGED]) {
    const moves = fc.dictionary(fc.constantFrom(...plan.nodes.map(({ id }) => id)), fc.record({ dx: step, dy: step }));
    fc.assert(
      fc.property(moves, (moved) => {
        expect(routeFaults(arranged(plan, moved), true)).toEqual([]);
      }),
      { numRuns: 30 },
    );
  }
});

test.each([
  ['boiler:1', -200, -60],
  ['separator', 0, -200],
  ['pump:ufh', 160, 0],
  ['mixer:ufh', 170, 20],
  ['manifold:ufh', 260, 240],
  ['expansion:main', -420, 20],
  ['expansion:potable', -500, 0],
  ['tank:2', 300, -80],
  ['gas', 0, -120],
])('%s moved by %i, %i into free space is piped round the symbols, from the right sides', (id, dx, dy) => {
  const { routes, moved, plan } = arranged(SEPARATED, { [id]: { dx, dy } });
  const named = (box) => ({ box, name: JSON.stringify(box) });
  expect(routeFaults({ plan, routes, moved })).toEqual([]);
  expect(clashes(routes.flatMap(boxesOfRoute).map(named), symbolBoxes(plan, moved).map(named))).toEqual([]);
});

test('a move re-routes only the pipes of what moved', () => {
  const before = arranged(SEPARATED, { separator: { dx: 0, dy: 40 } });
  const after = rearranged(before, { ...before.moved, 'expansion:main': { dx: 0, dy: 30 } });
  const changed = SEPARATED.pipes.filter((_, index) => after.routes[index] !== before.routes[index]);
  expect(changed.map(({ to }) => to.part.symbol)).toEqual(['lockedValve', 'vessel']);
});

test('a boiler takes its own pump along, and no other', () => {
  const arrangement = arranged(SEPARATED, { 'boiler:2': { dx: 0, dy: -50 }, 'pump:boiler@2': { dx: 0, dy: 10 } });
  const drop = (id) => nodeBox(nodeOf(SEPARATED, id), arrangement).top - nodeOf(SEPARATED, id).box.top;
  expect(['pump:boiler', 'pump:boiler@2', 'safetyValve:boiler@2'].map(drop)).toEqual([0, -40, -50]);
});

test('a move outlasts more boilers and its circuit being switched off and on, until the layout is reset', () => {
  const moved = moveNode('manifold:ufh', { dx: 120, dy: -30 })(block());
  const later = { ...moved, boilerCountOverride: 3 };
  const [left, top] = cornerOf(resetLayout(later), 'manifold:ufh');
  expect(cornerOf(later, 'manifold:ufh')).toEqual([left + 120, top - 30]);

  const off = { ...later, ufhEnabled: false };
  expect(cornerOf(off, 'manifold:ufh@off')).toEqual(cornerOf(resetLayout(off), 'manifold:ufh@off'));
  expect(off.diagram.moved).toEqual({ 'manifold:ufh': { dx: 120, dy: -30 } });
});

test('a node put back is forgotten, and a move to where it is changes nothing', () => {
  const moved = moveNode('gas', { dx: 10, dy: 0 })(block());
  expect(moveNode('gas', { dx: 10, dy: 0 })(moved)).toBe(moved);
  expect(moveNode('gas', { dx: 0, dy: 0 })(moved).diagram).toEqual({ moved: {} });
});

test.each([[{ dx: 1e6, dy: 0 }], [{ dx: '10', dy: 0 }], [{ dx: 10 }], [null]])(
  'a file with the move %j is refused',
  (move) => {
    expect(diagramLayoutSchema.isValidSync({ moved: { gas: { dx: -10, dy: 20 } } }, { strict: true })).toBe(true);
    expect(diagramLayoutSchema.isValidSync({ moved: { gas: move } }, { strict: true })).toBe(false);
  },
);
