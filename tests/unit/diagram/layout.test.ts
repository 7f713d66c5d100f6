import { DEFAULT_UNITS } from '@/core/units';
import { defaultArrangement } from '@/documents/diagram/arrangement';
import { lettered } from '@/documents/diagram/drawing';
import { boxAround } from '@/documents/diagram/geometry';
import { textBox } from '@/documents/diagram/lettering';
import { BADGE_RADIUS, badgePoint } from '@/documents/diagram/marks';
import { wordsOf } from '@/documents/diagram/words';
import { createLocale } from '@/i18n/locale';

import { block } from '../../support/projects';
import { boxesOfRoute, clashes, routeFaults } from './clashes';
import { everyPlant, plantOf } from './plants';

const PLANTS = everyPlant();
const LONGEST_UNITS = { power: 'kcalH', pressure: 'kPa', flow: 'Lh' };

const named = ({ symbol, at }) => `${symbol} at ${at.x},${at.y}`;
const symbolsOf = (plan) => plan.parts.filter(({ symbol }) => symbol !== 'tee');
const segmentsOf = (plan) =>
  defaultArrangement(plan).routes.flatMap((route, index) => {
    const { from, to } = plan.pipes[index];
    return boxesOfRoute(route).map((box) => ({ box, name: `pipe from ${named(from.part)} to ${named(to.part)}` }));
  });
const symbolBoxes = (plan) => symbolsOf(plan).map((part) => ({ box: part.box, name: named(part), part }));

/** The different faults over all plants, each with the first plant that has it. */
function faultsIn(plants, faultsOf) {
  const found = new Map();
  for (const plant of plants) for (const fault of faultsOf(plant)) if (!found.has(fault)) found.set(fault, plant.name);
  return [...found].slice(0, 12).map(([fault, name]) => `${fault} (${name})`);
}

function labelFaults({ project, design, plan }, locale) {
  const words = wordsOf(project, design, locale);
  const texts = plan.labels.flatMap((label) =>
    lettered(label, words).map((text) => ({ box: textBox(text), name: `"${text.text}"`, node: label.node, text })),
  );
  const badges = plan.nodes.map(({ id, box }) => ({
    box: boxAround(badgePoint(box), BADGE_RADIUS),
    name: `badge of ${id}`,
  }));
  // Boilers and tanks carry their label on their body.
  const isOnOwnBody = (text, { part }) =>
    /boiler|tank/i.test(part?.symbol) &&
    part.node === text.node &&
    text.box.left > part.box.left &&
    text.box.right < part.box.right;
  return {
    clashes: [
      ...clashes(texts),
      ...clashes(texts, [...symbolBoxes(plan), ...badges, ...segmentsOf(plan)], isOnOwnBody),
    ],
    tooSmall: texts.filter(({ text }) => text.size < 10).map(({ name }) => `${name} is too small`),
  };
}

test('no symbols overlap', () => {
  expect(faultsIn(PLANTS, ({ plan }) => clashes(symbolBoxes(plan)))).toEqual([]);
});

test('no pipe passes through a symbol or along another pipe', () => {
  const faultsOf = ({ plan }) => {
    const segments = segmentsOf(plan);
    const level = segments.filter(({ box }) => box.top === box.bottom);
    const upright = segments.filter(({ box }) => box.left === box.right);
    const thick = (some, [low, high]) =>
      some.map(({ name, box }) => ({ name, box: { ...box, [low]: box[low] - 3, [high]: box[high] + 3 } }));
    return [
      ...clashes(segments, symbolBoxes(plan)),
      ...clashes(thick(level, ['top', 'bottom'])),
      ...clashes(thick(upright, ['left', 'right'])),
    ];
  };
  expect(faultsIn(PLANTS, faultsOf)).toEqual([]);
});

test('every pipe is right-angled and meets both its ports from their own side', () => {
  expect(faultsIn(PLANTS, ({ plan }) => routeFaults(defaultArrangement(plan)))).toEqual([]);
});

test.each(['tr', 'en'])('no label touches a label, symbol, badge or pipe, or is squeezed (%s)', (language) => {
  const locale = createLocale(language, DEFAULT_UNITS);
  expect(faultsIn(PLANTS, (plant) => Object.values(labelFaults(plant, locale)).flat())).toEqual([]);
});

test.each(['tr', 'en'])('the figures of 5,000 flats in the longest units still keep clear (%s)', (language) => {
  const all = { floors: 100, flats: 50, tankEnabled: true, radiatorsEnabled: true };
  const plants = [false, true].flatMap((exchangerEnabled) => [
    plantOf(block({ ...all, exchangerEnabled })),
    plantOf(block({ ...all, exchangerEnabled, ufhEnabled: false, boilerCountOverride: 4, tankCountOverride: 2 })),
  ]);
  expect(faultsIn(plants, (plant) => labelFaults(plant, createLocale(language, LONGEST_UNITS)).clashes)).toEqual([]);
});
