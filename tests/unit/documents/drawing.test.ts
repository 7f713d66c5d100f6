import DxfParser from 'dxf-parser';

import { designOf } from '@/core/design/design';
import { sceneOf } from '@/documents/diagram/scene';
import { createLocale } from '@/i18n/locale';

import { documentOf } from '../../support/papers';
import { ankaraBlock } from '../../support/threeJobs';

const drawingOf = async (project) => new DxfParser().parseSync(await documentOf('dxf', project, { language: 'tr' }));
const textsOf = ({ entities }) => entities.filter(({ type }) => type === 'TEXT');

test('the DXF holds every label and pipe of the diagram, on its layer and the right way up', async () => {
  const project = ankaraBlock();
  const scene = sceneOf(project, designOf(project), createLocale('tr'));
  const drawing = await drawingOf(project);
  expect(Object.keys(drawing.tables.layer.layers)).toEqual(
    expect.arrayContaining(['FLOW', 'RETURN', 'SYMBOLS', 'LABELS', 'SHEET']),
  );
  expect(drawing.header.$INSUNITS).toBe(4);

  const texts = textsOf(drawing);
  const words = scene.layers.flatMap(({ primitives }) => primitives.filter(({ kind }) => kind === 'text'));
  expect(texts.map(({ text }) => text)).toEqual(words.map(({ text }) => text.replaceAll('\u00a0', ' ')));
  expect(texts.filter(({ text }) => text === '60 kW')).toHaveLength(4);
  const heightOf = (wanted) => texts.find(({ text }) => text === wanted).startPoint.y;
  expect(heightOf('K1')).toBeGreaterThan(heightOf('Işık Sitesi'));

  const returns = drawing.entities.filter(
    ({ layer, type, shape }) => layer === 'RETURN' && type === 'LWPOLYLINE' && !shape,
  );
  const drawn = scene.layers.find(({ name }) => name === 'return').primitives.filter(({ kind }) => kind === 'line');
  expect(returns.map(({ vertices }) => vertices.length)).toEqual(drawn.map(({ points }) => points.length));
  expect(drawing.tables.lineType.lineTypes[returns[0].lineType].pattern.map(Math.sign)).toEqual([1, -1]);
});

test('a name cannot break the DXF or be read as a CAD code', async () => {
  const drawing = await drawingOf({ ...ankaraBlock(), name: 'a\n0\nEOF %%c ^J \\U+0041' });
  expect(textsOf(drawing).map(({ text }) => text)).toContain('a 0 EOF %%%%%%c ^ J \\U+005CU+0041');
});
