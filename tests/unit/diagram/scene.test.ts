import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { moveNode } from '@/core/project/diagram';
import { extentOf } from '@/documents/diagram/drawing';
import { drawOverview } from '@/documents/diagram/overview';
import { pipePen } from '@/documents/diagram/pipework';
import { diagramOf, sceneOf } from '@/documents/diagram/scene';
import { writeSvg } from '@/documents/svg/writeSvg';
import { createLocale } from '@/i18n/locale';

import { block } from '../../support/projects';
import { house } from './plants';

const english = createLocale('en');
const scene = (project, locale = english) => sceneOf(project, designOf(project), locale);
const textsOf = (layers) =>
  layers.flatMap(({ primitives }) => primitives.flatMap(({ text }) => text?.replaceAll('\u00a0', ' ') ?? []));
const wordsOn = (project, locale = english) => textsOf(scene(project, locale).layers);
const parsed = (svg) => new DOMParser({ onError: onWarningStopParsing }).parseFromString(svg, 'image/svg+xml');

const ANKARA = block({ floors: 8, flats: 3, tankEnabled: true });

test('labels carry the figures of the design, in the language and units of the reader', () => {
  // 24 flats of 7.467 kW on 4 × 60 kW; 72 occupants × 50 L in 2 × 2,000 L.
  expect(wordsOn(ANKARA)).toEqual(
    expect.arrayContaining(['K4', '60 kW', '80/60 °C', '179.2 kW', 'B2', '2,000 L', 'Typical flat × 24']),
  );
  const turkish = createLocale('tr', { power: 'kcalH', pressure: 'mWC', flow: 'm3h' });
  expect(wordsOn(ANKARA, turkish)).toEqual(
    expect.arrayContaining(['51.600 kcal/h', '2.000 L', 'Tipik daire × 24', 'Ölçeksiz']),
  );
});

test('a long cascade and many tanks are drawn once, with their count', () => {
  const words = wordsOn({ ...ANKARA, boilerCountOverride: 40, tankCountOverride: 3 });
  expect(words).toEqual(expect.arrayContaining(['K1–K40', 'Typical × 40', 'B1–B3', 'Typical × 3']));
  expect(words).not.toContain('K2');
});

test('one symbol that stands for several vessels or valves says how many', () => {
  const tower = block({ floors: 20, flats: 40, tankEnabled: true, exchangerEnabled: true });
  const { equipment } = designOf(tower);
  const words = wordsOn(tower);
  for (const [key, figure, unit] of [
    ['expansion:main', 'volume', 'L'],
    ['expansion:potable', 'volume', 'L'],
    ['safetyValve:secondary', 'setting', 'bar'],
  ]) {
    const { count, figures } = equipment.find((item) => item.key === key);
    expect(count).toBeGreaterThan(1);
    expect(words).toContain(`${count} × ${figures[figure].value.toLocaleString('en')} ${unit}`);
  }
  // What each boiler or tank has one of is counted by their typical box.
  expect(words.filter((word) => /^\d+ × /.test(word))).toHaveLength(3);
});

test('the exchanger has its four temperatures', () => {
  const words = wordsOn(block({ ufhEnabled: false, radiatorsEnabled: true, exchangerEnabled: true }));
  expect(words).toEqual(expect.arrayContaining(['80 °C', '60 °C', '70 °C', '50 °C']));
});

test('the title block names the project and says what the drawing is', () => {
  expect(wordsOn({ ...ANKARA, client: 'Yılmaz İnşaat', revision: 'Rev. B' })).toEqual(
    expect.arrayContaining([
      'Işık Sitesi',
      'Ankara · Yılmaz İnşaat',
      '06 Jan 2027',
      'Rev. B',
      'Sample principle diagram, not to scale. Pre-design.',
    ]),
  );
});

test('the legend explains what is drawn and nothing else', () => {
  const tapWater = ['Hot tap water', 'Recirculation', 'Pressure reducer'];
  expect(wordsOn(ANKARA)).toEqual(expect.arrayContaining([...tapWater, 'Heat meter']));
  expect(wordsOn(house()).filter((word) => [...tapWater, 'Heat meter'].includes(word))).toEqual([]);
});

test('paper leaves out what is switched off but keeps the warnings, and the screen shows both', () => {
  const short = block({ loadOverrideKw: 70, boilerCountOverride: 1, boilerKwOverride: 35 });
  expect(wordsOn(short)).not.toContain('Disabled');
  expect(wordsOn(short)).toContain('Warning');
  expect(wordsOn(block())).not.toContain('Warning');
  const { plant } = diagramOf(short, designOf(short), english);
  expect(textsOf(plant).filter((word) => word === 'Disabled')).toHaveLength(3);
});

test.each([
  ['a block', ANKARA],
  ['a house with one boiler and no circuit', house({ cascadeEnabled: false, ufhEnabled: false })],
  ['a boiler moved far off', moveNode('boiler:1', { dx: -3000, dy: -3000 })(ANKARA)],
  ['a very long name', { ...ANKARA, name: 'W'.repeat(200), client: 'Ş'.repeat(200) }],
])('everything lies on the sheet: %s', (_, project) => {
  const { width, height, layers } = scene(project);
  const { left, top, right, bottom } = extentOf(layers);
  expect([left > 0, top > 0, right < width, bottom < height]).toEqual([true, true, true, true]);
});

test('zoomed out, the main equipment keeps its tag and figure, and a warning gets a larger badge', () => {
  const short = { ...ANKARA, boilerCountOverride: 2, boilerKwOverride: 60 };
  const { arrangement, words, sheet, plant } = diagramOf(short, designOf(short), english);
  const primitives = drawOverview(arrangement, words, { size: 46, within: sheet.field, shows: () => true });
  const written = textsOf([{ primitives }]);
  expect(written).toEqual(expect.arrayContaining(['K1', 'K2', '60 kW', 'DK1', 'YK', '179.2 kW', 'B1', 'B2']));
  expect(written.filter((word) => /mSS|bar|DN/.test(word))).toEqual([]);
  const badgeWidth = (some) => {
    const { left, right } = extentOf([{ primitives: [some.find(({ fill }) => fill === 'warning')] }]);
    return right - left;
  };
  expect(badgeWidth(primitives)).toBeGreaterThan(2 * badgeWidth(plant.flatMap((layer) => layer.primitives)));
});

describe('where pipes cross', () => {
  const routed = (medium, x1, y1, x2, y2) => ({
    pipe: { medium, deadEnd: true },
    route: [
      { x: x1, y: y1 },
      { x: x2, y: y2 },
    ],
  });
  const pieces = (...pipes) => pipes.map(pipePen(pipes)).map((drawn) => drawn.length);

  test('the level one of two equals has a gap, and the lighter one otherwise', () => {
    expect(pieces(routed('flow', 0, 50, 100, 50), routed('return', 50, 0, 50, 100))).toEqual([2, 1]);
    expect(pieces(routed('flow', 0, 50, 100, 50), routed('cold', 50, 0, 50, 100))).toEqual([1, 2]);
  });

  test('pipes that only meet have none', () => {
    expect(pieces(routed('flow', 0, 50, 100, 50), routed('flow', 50, 50, 50, 100))).toEqual([1, 1]);
  });
});

describe('the SVG file', () => {
  test('holds every primitive of the scene, layer by layer', () => {
    const drawn = scene(ANKARA);
    const groups = Array.from(parsed(writeSvg(drawn)).getElementsByTagName('g'));
    expect(groups.map((group) => [group.getAttribute('id'), group.getElementsByTagName('*').length])).toEqual(
      drawn.layers.map(({ name, primitives }) => [name, primitives.length]),
    );
  });

  test('keeps markup in a name as text', () => {
    const name = '</text><script>"&\'';
    const document = parsed(writeSvg(scene(block({ name }))));
    expect(document.getElementsByTagName('script')).toHaveLength(0);
    expect(Array.from(document.getElementsByTagName('text'), (text) => text.textContent)).toContain(name);
  });

  test('is well formed, and free of characters that XML forbids, whatever the name', () => {
    const letter = fc.constantFrom('<', '&', ']]>', '"', '\u0000', '\u001b', '\ud800', '\uffff', '🔥', 'İ', '\n');
    fc.assert(
      fc.property(fc.string({ unit: letter }), (title) => {
        const svg = writeSvg({ title, width: 1, height: 1, layers: [] });
        expect(parsed(svg).getElementsByTagName('*')).toHaveLength(3);
        expect([...svg].filter((mark) => ['\u0000', '\u001b', '\ud800', '\uffff'].includes(mark))).toEqual([]);
      }),
    );
  });
});
