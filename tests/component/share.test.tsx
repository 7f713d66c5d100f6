// A phone has this global, which jsPDF reads as it loads; the preset leaves it out.
import 'react-native/Libraries/Core/setUpNavigator';

import { screen, waitFor } from '@testing-library/react-native';
import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import { strFromU8, unzipSync } from 'fflate';
import { Share } from 'react-native';

import { documentOf } from '../support/papers';
import { block } from '../support/projects';
import { readPdf } from '../support/readers';
import { OFFICE } from '../support/threeJobs';
import { native } from './support/nativeFiles';
import { renderApp } from './support/renderApp';
import { press } from './support/user';

const openShare = () => renderApp({ url: '/project/p1/share', projects: [block({ revision: 'B' })] });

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
  native.share.mockRejectedValueOnce(new Error('No space left'));
  await openShare();
  await press(/^Fitter’s sheet/);
  await screen.findByText(/^Fitter’s sheet could not be made/);
  await press('Try again');
  await waitFor(() => expect(native.share).toHaveBeenCalledTimes(2));
  const [uri, { mimeType }] = native.share.mock.lastCall;
  expect([uri, mimeType]).toEqual(['cache/Işık Sitesi - Fitter’s sheet - Rev B.pdf', 'application/pdf']);
  expect(strFromU8(native.files.get(uri).subarray(0, 5))).toBe('%PDF-');

  const message = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await waitFor(() => expect(screen.queryByText(/^Preparing/)).toBeNull());
  await press(/^Price request as a message/);
  await waitFor(() => expect(message).toHaveBeenCalledWith({ message: expect.stringContaining('1. Boiler · 60 kW') }));
});

test('saving to a folder overwrites nothing, and closing the picker is no failure', async () => {
  const name = 'Işık Sitesi - Workbook - Rev B';
  native.pickFolder
    .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }))
    .mockImplementationOnce(async (File) => ({
      list: () => [{ name: `${name}.xlsx` }],
      createFile: (created) => new File('folder', created),
    }));
  await openShare();
  await press('Save to a folder: Workbook');
  await waitFor(() => expect(native.pickFolder).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText(/^Preparing/)).toBeNull());
  expect(screen.queryByText(/could not be made|^Saved/)).toBeNull();

  await press('Save to a folder: Workbook');
  await screen.findByText(/^Saved: /);
  expect([...native.files.keys()]).toEqual([`folder/${name} (2).xlsx`]);
});
