/** Three jobs, each from an empty app to its papers. Every expected figure is worked out beside it. */
import { expect } from '@playwright/test';

import { buildingText, insulationText } from '@/i18n/text/building';
import { commonText } from '@/i18n/text/common';
import { draftText } from '@/i18n/text/draft';
import { emitterCureText } from '@/i18n/text/emitterFindings';
import { figureNames } from '@/i18n/text/equipment';
import { offersText } from '@/i18n/text/offers';
import { reportText } from '@/i18n/text/papers';
import { partNames } from '@/i18n/text/partNames';
import { partsText } from '@/i18n/text/parts';
import { lossSourceNames, roomKindNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { settingsText } from '@/i18n/text/settings';
import { documentText } from '@/i18n/text/share';
import { wizardText } from '@/i18n/text/wizard';

import { readPdf } from '../support/readers';
import { download, figures, takePapers } from './support/jobSteps';
import { enterOffer } from './support/purchasingSteps';

async function startWizard(app, name, place) {
  await app.tap(commonText.create);
  await app.type(buildingText.projectName, name);
  await app.choosePlace(place);
  await app.tap(commonText.next);
}

export const addTypicalRooms = (app, type) => app.tap(app.t(roomsText.addTypical, { type }));
const lineOf = (app, request, kind) => request.find((line) => line.includes(`|${app.t(partNames[kind])}|`));

export async function ankaraBlock(app) {
  await app.createProject({ name: 'Çiğdem Konutları', place: 'ankara', floors: 8, flats: 3, area: 100 });
  await app.section('draft');
  await app.toggle(draftText.tank).click();
  await app.section('rooms');
  await addTypicalRooms(app, '3+1');
  await app.section('overview');
  // 2,400 m² × 70 W/m² × 32 K ÷ 30 K. Three boilers leave no 10 % reserve. 72 people × 50 L is 3,600 L.
  await expect(app.plate()).toContainText(figures(app, '179.2 kW', '4 × 60 kW', '2 × 2,000 L'));

  await app.section('offers');
  const vat = 'vatOnTop';
  await enterOffer(app, { supplier: 'Başkent Mekanik', vat, prices: { boiler: 100_000, tank: 60_000 } });
  await enterOffer(app, { supplier: 'Anadolu Isı', vat, prices: { boiler: 90_000, tank: 70_000 } });
  await enterOffer(app, { supplier: 'Avrupa Isı', vat, currency: 'EUR', prices: { boiler: 1900, tank: 1000 } });
  await app.type(/^1.EUR/, 50);
  await app.type(offersText.labour, 140_000);
  await app.type(offersText.marginRate, 10);
  // With VAT: 4 × 90,000 from Anadolu and 2 × 1,000 € from Avrupa. With labour that is 600,000, plus 10 %, plus VAT.
  await expect(app.byId('order')).toHaveText([figures(app, 'Anadolu Isı', '432,000.00'), /Avrupa Isı/]);
  await expect(app.plate()).toContainText(figures(app, '792,000.00'));

  const { report, fitter, request } = await takePapers(app);
  expect(report.pages[0].text).toMatch(figures(app, 'Çiğdem Konutları', '179.2 kW', '4 × 60 kW'));
  // 179.2 kW × 0.86 ÷ 7 K
  expect(report.text).toMatch(figures(app, '22.02 m³/h'));
  // The living room: 28 m² at 15 cm is 186.7 m, in three loops that each add 2 × 5 m.
  expect(fitter.text).toMatch(figures(app, app.t(roomKindNames.living), '72.2'));
  expect(lineOf(app, request, 'boiler')).toMatch(/60.kW.*\|4\|/);
  // One body of water has one fill pressure, and a price that was only quoted overrides no size.
  expect(fitter.lines.filter((line) => line.includes(app.t(figureNames.fill)))).toHaveLength(1);
  expect(report.text).toContain(app.t(reportText.noOverrides));
  expect(lineOf(app, request, 'heatMeter')).toContain('|24|');
  const offer = readPdf((await download(app, 'offer')).bytes);
  expect(offer.text).toMatch(figures(app, '99,000.00', '660,000.00', '792,000.00'));
  expect(report.text + offer.text + request).not.toContain('Anadolu Isı');
}

export async function erzurumRetrofit(app) {
  await startWizard(app, 'Palandöken Apartmanı', 'erzurum');
  await app.type(wizardText.floors, 6);
  await app.toggle(wizardText.uneven).click();
  const floor = app.t(buildingText.groundFloor);
  await app.type(app.t(wizardText.flatsOn, { floor }), 0);
  await app.type(app.t(wizardText.shopsOn, { floor }), 2);
  await app.tap(commonText.next);
  await app.tap(commonText.next);
  await app.radio(insulationText.none).click();
  await app.tap(commonText.next);
  await app.finishWizard();
  // No floor gives 184.5 W/m², and the overview says so.
  await app.tap(emitterCureText.radiatorsInstead);
  await expect(app.byId('warnings')).toHaveCount(0);
  await app.section('draft');
  await app.toggle(draftText.exchanger).click();
  await app.section('rooms');
  await addTypicalRooms(app, '3+1');
  await app.section('overview');
  // 1,200 m² × 135 W/m² × 41 K ÷ 30 K. Four boilers leave 8 %.
  await expect(app.plate()).toContainText(figures(app, '221.4 kW', '5 × 60 kW'));

  await app.section('whatIf');
  // At 65 W/m² the load is 106.6 kW.
  await expect(app.plate()).toContainText(figures(app, '114.8 kW', '51.9'));
  await expect(app.page.getByRole('row', { name: app.t(buildingText.boilers) })).toHaveText(/5.×.60.*2.×.60/);

  const { report, fitter, request } = await takePapers(app);
  expect(report.pages[0].text).toMatch(figures(app, 'Palandöken Apartmanı', '221.4 kW', '5 × 60 kW'));
  expect(report.pages[0].text).toMatch(figures(app, '106.6 kW', '2 × 60 kW'));
  // 221.4 kW × 0.86 ÷ 20 K
  expect(report.text).toMatch(figures(app, '9.52 m³/h'));
  expect(fitter.text).toContain(app.t(roomKindNames.kitchen));
  expect(lineOf(app, request, 'heatExchanger')).toMatch(/250.kW.*\|1\|/);
  expect(lineOf(app, request, 'heatMeter')).toContain('|12|');
  expect(lineOf(app, request, 'floorPipe')).toBeUndefined();
  // With no price yet, the client's offer leads to where prices are entered.
  await app.tap(documentText.offer.title);
  await expect(app.button(offersText.enterOffer)).toBeVisible();

  await app.section('parts');
  await expect(app.toggle(partsText.plantRoomOnly)).toBeInViewport();
  await app.toggle(partsText.plantRoomOnly).click();
  await expect(app.byId('part-heatExchanger')).toBeVisible();
  await expect(app.byId('part-heatMeter:25')).toHaveCount(0);
}

export async function izmirVilla(app) {
  await startWizard(app, 'Urla Villası', 'izmir');
  await app.radio(buildingText.house).click();
  await app.tap(commonText.next);
  await app.type(wizardText.houseArea, 240);
  for (let step = 3; step < 5; step++) await app.tap(commonText.next);
  await app.finishWizard();
  // 240 m² × 75 W/m² × 20 K ÷ 30 K
  await expect(app.plate()).toContainText(figures(app, '12 kW', '1 × 35 kW'));

  await app.section('draft');
  await app.toggle(draftText.radiators).click();
  await app.tap(draftText.editBoilerList);
  await app.type(settingsText.newBoilerSize, 12);
  await app.tap(settingsText.addSize);
  await app.section('rooms');
  await addTypicalRooms(app, '4+1');
  await app.byId('flats-row').click();
  await app.tap(roomsText.calculateAll);
  await app.tap(roomKindNames.living);
  await app.type(roomsText.outerWall, 16);
  await app.type(roomsText.windows, 14);
  // 56 m², 2.8 m high, at 22 °C. In W/K: walls 30.8 × 0.55, glass 14 × 1.9, slab 56 × 0.4 × 0.3, air 78.4 × 0.34.
  await expect(app.plate()).toContainText(figures(app, '1,692 W'));
  await app.back();
  await expect(app.byId('room-row').nth(0)).toContainText(app.t(lossSourceNames.calculated));
  await expect(app.byId('room-row').nth(1)).toContainText(app.t(roomsText.typicalWalls));
  await app.section('overview');
  // The other nine rooms, with typical walls and reckoned alike, lose 4,726 W.
  await expect(app.plate()).toContainText(figures(app, '6.42 kW', '1 × 12 kW'));
  await expect(app.byId('warnings')).toContainText(figures(app, '6.42 kW', '12 kW'));

  const { report, fitter, request } = await takePapers(app);
  expect(report.pages[0].text).toMatch(figures(app, 'Urla Villası', '6.42 kW', '1 × 12 kW'));
  expect(report.text).toMatch(figures(app, app.t(roomKindNames.living), '1,692'));
  expect(fitter.text).toMatch(figures(app, app.t(roomKindNames.bathroom), '400'));
  expect(lineOf(app, request, 'boiler')).toMatch(/12.kW.*\|1\|/);
  expect(lineOf(app, request, 'radiator')).toContain('|2|');
}
