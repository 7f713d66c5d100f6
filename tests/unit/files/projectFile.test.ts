import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { conform } from '@/core/files/conform';
import { RefusedFile } from '@/core/files/problems';
import { checkProjectFile, writeProjectFile } from '@/core/files/projectFile';
import { finish } from '@/core/files/steps';
import { projectSchema } from '@/core/project/projectSchema';
import { partsOf } from '@/core/purchasing/parts';

import { plumbcalc } from '../../support/cli';
import { BOOK, fullJob, unlikeFlats } from '../../support/fullJob';
import { damaged, mutated, ODD_VALUES, pathsIn, withValue } from './mutations';

const JOB = fullJob();
const TEXT = writeProjectFile(JOB, BOOK);
const FILE = JSON.parse(TEXT);

const bytesOf = (content) => (typeof content === 'string' ? new TextEncoder().encode(content) : content);
const changed = (path, value) => JSON.stringify(withValue(FILE, path.split('.'), value));

function read(content) {
  try {
    return finish(checkProjectFile(bytesOf(content)));
  } catch (error) {
    if (error instanceof RefusedFile) return error.problem;
    throw error;
  }
}

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as written', TEXT],
  ['with a byte-order mark', `\uFEFF${TEXT}`],
  ['indented, with CRLF', `${JSON.stringify(FILE, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['with its keys reordered', JSON.stringify(FILE, reversed)],
  [
    'with escaped letters',
    TEXT.replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
  ['with its version as 1.0', TEXT.replace('"version":1', '"version":1.0')],
])('a file reads the same %s', (_, text) => {
  expect(read(text)).toEqual({ project: JOB, book: BOOK });
});

test('unknown keys are dropped at every depth', () => {
  const objectPaths = ['', 'project', 'project.apartments.0', 'project.layouts.1.rooms.1.envelope', 'products.0'];
  const inRecords = ['project.diagram.moved.boiler:1', 'project.purchasing.edits.boiler'];
  const file = [...objectPaths, ...inRecords].reduce(
    (value, path) => withValue(value, [...path.split('.').filter(Boolean), 'extra'], { junk: 1 }),
    FILE,
  );
  const text = JSON.stringify(file).replace('"client":', '"__proto__":{"polluted":true},"client":');
  expect(read(text)).toStrictEqual({ project: JOB, book: BOOK });
  expect(read(text).project.polluted).toBeUndefined();
});

const badValue = (path) => ({ code: 'badValue', path });

test.each([
  ['nothing in it', '', { code: 'emptyFile' }],
  ['its end cut off', TEXT.slice(0, -20), { code: 'notJson' }],
  ['Windows-1254 letters', Buffer.from(TEXT.replace('Işık', 'I\xFE\xFDk'), 'latin1'), { code: 'notText' }],
  ['other JSON', '{"name":"plumbcalc","version":1}', { code: 'foreignFile' }],
  ['only null', 'null', { code: 'foreignFile' }],
  ['a newer version', changed('version', 2), { code: 'newerVersion' }],
  ['version 0', changed('version', 0), { code: 'wrongVersion' }],
  ['its version as text', changed('version', '1'), { code: 'wrongVersion' }],
  ['one byte over 50 MB', new Uint8Array(50 * 2 ** 20 + 1), { code: 'tooLarge', limit: 50 }],
  [
    '200,001 records, bad ones too',
    changed('project.calculations', Array(200_001).fill(0)),
    { code: 'tooManyRecords', limit: 200_000 },
  ],
  ['no project', changed('project', undefined), badValue('project')],
  ['an area as text', changed('project.apartments.2.areaM2', '1.000'), badValue('project.apartments[2].areaM2')],
  ['an infinite area', TEXT.replace('"areaM2":100', '"areaM2":1e999'), badValue('project.apartments[0].areaM2')],
  ['a negative room', changed('project.layouts.1.rooms.3.areaM2', -4), badValue('project.layouts[1].rooms[3].areaM2')],
  ['a fraction of a kuruş', changed('quotes.1.unitPrice', 10.5), badValue('quotes[1].unitPrice')],
  ['an unknown province', changed('project.provinceCode', '99'), { code: 'unknownPlace' }],
  ['rooms that are not there', changed('project.apartments.0.layoutId', 'gone'), { code: 'unknownLayout' }],
  ['two flats with one id', changed('project.apartments.1.id', JOB.apartments[0].id), { code: 'repeatedId' }],
  ['two rooms with one id', changed('project.layouts.0.rooms.1.id', 'r1'), { code: 'repeatedId' }],
  ['two products with one id', changed('products.1.id', 'boiler'), { code: 'repeatedId' }],
  ['a quote without its product', changed('quotes.0.productId', 'gone'), { code: 'unknownProduct' }],
])('a file with %s is refused, with the cause', (_, content, problem) => {
  expect(read(content)).toEqual(problem);
});

function expectRefusedOrSound(content) {
  const { project, code } = read(content);
  if (code) return;
  expect(projectSchema.isValidSync(project, { strict: true })).toBe(true);
  const design = designOf(project);
  expect(Number.isFinite(design.loads.loadKw.value)).toBe(true);
  expect(partsOf(project, design).filter(({ quantity }) => Number.isNaN(quantity))).toEqual([]);
}

test('a file with odd values is refused, or gives a project that can be designed', () => {
  fc.assert(fc.property(mutated(FILE), expectRefusedOrSound), { numRuns: 400 });
});

test('a file with damaged bytes is refused, or gives a project that can be designed', () => {
  fc.assert(fc.property(damaged(bytesOf(TEXT)), expectRefusedOrSound), { numRuns: 200 });
});

test('the quick walk accepts exactly what yup accepts', () => {
  const accepts = (check) => {
    try {
      return check() !== false;
    } catch {
      return false;
    }
  };
  const agrees = fc.property(fc.constantFrom(...pathsIn(JOB).slice(1)), fc.constantFrom(...ODD_VALUES), (path, odd) => {
    const project = withValue(JOB, path, odd);
    expect(accepts(() => conform(projectSchema, project, ''))).toBe(
      accepts(() => projectSchema.isValidSync(project, { strict: true })),
    );
  });
  fc.assert(agrees, { numRuns: 400 });
});

test('reading a large project pauses often, and its progress only rises', () => {
  const shares = [...checkProjectFile(bytesOf(writeProjectFile(unlikeFlats(20, 50))))];
  expect(shares.length).toBeGreaterThanOrEqual(20);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

test('the command line names the cause in one line', () => {
  const { status, stdout, stderr } = plumbcalc(['design', '-'], changed('project.apartments.2.areaM2', 0));
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^[^\n]*project\.apartments\[2\]\.areaM2[^\n]*\n$/);
});
