import { expect } from '@playwright/test';

import { createLocale } from '@/i18n/locale';
import { buildingText, insulationText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText, sectionText, tabText } from '@/i18n/text/common';
import { projectsText } from '@/i18n/text/projects';
import { wizardText } from '@/i18n/text/wizard';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');

/**
 * Works the app as a user does, by what is on screen. A name is text, or a phrase in the page's language.
 * While a sheet is open, only it is searched.
 */
export function driverFor(page, language = 'en') {
  const { t } = createLocale(language);
  const words = (name) => (typeof name === 'string' || name instanceof RegExp ? name : t(name));
  const top = page.locator('[aria-modal=true], #root').last();
  const startingWith = (name) => (name instanceof RegExp ? name : new RegExp(`^${escaped(words(name))}(\\s|$)`));
  const byRole = (role) => (name) => top.getByRole(role, { name: startingWith(name) }).first();

  const app = {
    page,
    language,
    t,
    button: byRole('button'),
    radio: byRole('radio'),
    toggle: byRole('switch'),
    checkbox: byRole('checkbox'),
    field: (name) =>
      top
        .getByRole('textbox', { name: words(name), exact: true })
        .or(top.getByRole('searchbox', { name: words(name), exact: true })),
    text: (name) => top.getByText(words(name)).filter({ visible: true }).first(),
    byId: (testId) => page.getByTestId(testId).filter({ visible: true }),
    /** The plate that is on screen. */
    plate: () => app.byId('plate').last(),
    tap: (name) => app.button(name).click(),
    /** For a name that also begins another button's. */
    tapExactly: (name) => page.getByRole('button', { name: words(name), exact: true }).click(),
    type: (name, text) => app.field(name).fill(String(text)),
    tab: (name) => byRole('tab')(tabText[name]).click(),
    back: () =>
      page
        .getByRole('button', { name: t(commonText.back), exact: true })
        .last()
        .click(),
    /** On a project's screen: waits until every edit is on disk. */
    saved: () => expect(page.getByTestId('save-saved').last()).toBeAttached(),

    /** Opens one of the open project's sections: from the menu on a tablet, by way of the overview on a phone. */
    async section(name) {
      const entry = page.getByRole('navigation').getByRole('button', { name: startingWith(sectionText[name]) });
      while (!(await entry.isVisible()) && /\/project\/[^/]+\/./.test(page.url())) {
        const before = page.url();
        await app.back();
        await page.waitForURL((url) => url.href !== before);
      }
      if (name !== 'overview' || (await entry.isVisible())) await entry.click();
    },

    async choosePlace(query) {
      await page.getByRole('button', { name: t(buildingText.place) }).click();
      await app.type(editorText.searchPlace, query);
      await app.field(editorText.searchPlace).press('Enter');
    },

    /** From the Projects tab to the wizard's summary. */
    async fillWizard({
      name = 'Işık Sitesi',
      place = '06',
      floors = 3,
      flats = 2,
      area = 100,
      insulation = 'current',
    } = {}) {
      await app.button(commonText.create).or(app.button(projectsText.newProject)).click();
      await app.type(buildingText.projectName, name);
      await app.choosePlace(place);
      await app.tap(commonText.next);
      await app.type(wizardText.floors, floors);
      await app.type(wizardText.flatsPerFloor, flats);
      await app.tap(commonText.next);
      await app.type(wizardText.flatArea, area);
      await app.tap(commonText.next);
      await app.radio(insulationText[insulation]).click();
      await app.tap(commonText.next);
    },

    /** Presses Finish, and gives the new project's path once its overview shows. */
    async finishWizard() {
      await app.tap(commonText.finish);
      await page.waitForURL(/\/project\//);
      await app.saved();
      return new URL(page.url()).pathname;
    },

    /** Unless told otherwise: Ankara, 3 floors × 2 flats of 100 m², current insulation. */
    async createProject(facts = {}) {
      await app.fillWizard(facts);
      return app.finishWizard();
    },
  };
  return app;
}
