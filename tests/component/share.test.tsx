// A phone has this global, which jsPDF reads as it loads; the preset leaves it out.
import 'react-native/Libraries/Core/setUpNavigator';

import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import { strFromU8, unzipSync } from 'fflate';
import { Share } from 'react-native';

import { documentOf } from '../support/papers';
import { block } from '../support/projects';
import { readPdf } from '../support/readers';
import { OFFICE } from '../support/threeJobs';
import { renderApp } from './support/renderApp';

// What the native modules would do, after their own types and error codes.
const mockFiles = new Map();
const mockShare = jest.fn();
const mockPickFolder = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: (...args) => mockShare(...args) }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(folder, name) {
      Object.assign(this, { name, uri: `${folder}/${name}` });
    }
    create() {}
    write(content) {
      mockFiles.set(this.uri, content);
    }
  }
  return { File, Paths: { cache: 'cache' }, Directory: { pickDirectoryAsync: () => mockPickFolder(File) } };
});

beforeEach(() => {
  mockFiles.clear();
  mockShare.mockReset();
});

const PATIENT = { timeout: 15_000 };
const openShare = () => renderApp({ url: '/project/p1/share', projects: [block({ revision: 'B' })] });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));

test('every writer runs under Expo’s own TextDecoder', async () => {
  expect(() => new TextDecoder('latin1')).toThrow(RangeError);
  const options = { language: 'tr', firm: OFFICE };
  const project = block({ name: 'Işık ₺ Ğş' });
  const report = readPdf(await documentOf('report', project, { ...options, leftOut: ['working', 'assumptions'] }), {
    art: true,
  });
  expect(report.pages[0]).toMatchObject({ images: 1, text: expect.stringMatching(/Işık ₺ Ğş.*44,8 kW/) });
  for (const kind of ['fitter', 'offer']) {
    expect(strFromU8((await documentOf(kind, project, options)).subarray(0, 5))).toBe('%PDF-');
  }
  for (const kind of ['workbook', 'request']) {
    expect(strFromU8(unzipSync(await documentOf(kind, project, options))['xl/sharedStrings.xml'])).toContain(
      'Işık ₺ Ğş',
    );
  }
  for (const kind of ['requestText', 'svg', 'dxf'])
    expect(await documentOf(kind, project, options)).toContain('Işık ₺ Ğş');
  expect(TextDecoder).toBe(ExpoTextDecoder);
});

test('a document goes to the share sheet, and a failure offers another try', async () => {
  mockShare.mockRejectedValueOnce(new Error('No space left'));
  await openShare();
  await press(/^Fitter’s sheet/);
  await screen.findByText(/^Fitter’s sheet could not be made/, {}, PATIENT);
  await press('Try again');
  await waitFor(() => expect(mockShare).toHaveBeenCalledTimes(2), PATIENT);
  const [uri, { mimeType }] = mockShare.mock.lastCall;
  expect([uri, mimeType]).toEqual(['cache/Işık Sitesi - Fitter’s sheet - Rev B.pdf', 'application/pdf']);
  expect(strFromU8(mockFiles.get(uri).subarray(0, 5))).toBe('%PDF-');

  const message = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await waitFor(() => expect(screen.queryByText(/^Preparing/)).toBeNull());
  await press(/^Price request as a message/);
  await waitFor(() => expect(message).toHaveBeenCalledWith({ message: expect.stringContaining('1. Boiler · 60 kW') }));
});

test('saving to a folder overwrites nothing, and closing the picker is no failure', async () => {
  const name = 'Işık Sitesi - Workbook - Rev B';
  mockPickFolder
    .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }))
    .mockImplementationOnce(async (File) => ({
      list: () => [{ name: `${name}.xlsx` }],
      createFile: (created) => new File('folder', created),
    }));
  await openShare();
  await press('Save to a folder: Workbook');
  await waitFor(() => expect(mockPickFolder).toHaveBeenCalled(), PATIENT);
  await waitFor(() => expect(screen.queryByText(/^Preparing/)).toBeNull());
  expect(screen.queryByText(/could not be made|^Saved/)).toBeNull();

  await press('Save to a folder: Workbook');
  await screen.findByText(/^Saved: /, {}, PATIENT);
  expect([...mockFiles.keys()]).toEqual([`folder/${name} (2).xlsx`]);
});
