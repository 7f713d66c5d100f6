import { readFile } from 'node:fs/promises';

import { writeProjectFile } from '@/core/files/projectFile';
import { fileText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';

/** Taps the button, and answers the file chooser that it opens. */
export async function chooseFile(
  app,
  content,
  { name = 'project.json', type = 'application/octet-stream', button = dataText.importProject } = {},
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: type, buffer: Buffer.from(content) });
}

export const chooseLogo = (app, bytes) =>
  chooseFile(app, bytes, { name: 'logo.png', type: 'image/png', button: 'Choose a logo' });

/** From the Projects tab. Gives the copy's path once its overview shows. `book` holds products and quotes to add. */
export async function importProject(app, project, book = undefined) {
  await chooseFile(app, writeProjectFile(project, book));
  await app.tapExactly(fileText.import);
  await app.page.waitForURL(/\/project\//);
  await app.saved();
  return new URL(app.page.url()).pathname;
}

/** The file that an action downloads. */
export async function downloadOf(app, action) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
