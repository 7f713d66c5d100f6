import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { writeProjectFile } from '@/core/files/projectFile';
import { updateById } from '@/core/lists';
import { newRoom } from '@/core/project/newRoom';
import { setting } from '@/core/project/project';

import { startApp } from '../../support/app';
import { fullJob } from '../../support/fullJob';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { fillDisk, freshApp, onDisk } from '../../support/store';

async function opened(project = block()) {
  const { driver, app } = await freshApp();
  await app.projects.add(project);
  const { opening, release } = app.projects.hold(project.id);
  const stored = async () => (await startApp(driver)).projects.read(project.id);
  return { driver, app, saves: app.services.saves, open: await opening, release, stored };
}

const withArea = (index, areaM2) => (project) => ({
  ...project,
  apartments: updateById(project.apartments, project.apartments[index].id, { areaM2 }),
});

describe('saving', () => {
  test('an edit is written without being asked, and the list follows it', async () => {
    const { app, open, saves, stored } = await opened();
    open.edit(setting({ name: 'Yeni ad', loadOverrideKw: 70 }));
    expect(saves.status).toBe('saving');
    expect(app.projects.list[0]).toMatchObject({ name: 'Yeni ad', loadKw: 70 });
    while (saves.status === 'saving') await new Promise((resolve) => setTimeout(resolve));
    expect((await stored()).name).toBe('Yeni ad');
  });

  test('a failed save is shown, keeps the edit also after leaving the project, and can be retried', async () => {
    const { driver, app, open, release, saves, stored } = await opened();
    const freeDisk = fillDisk(driver);
    open.edit(withArea(0, 150));
    expect(await saves.flush()).toBe(false);
    open.edit(setting({ client: 'Yılmaz' }));
    expect(saves.status).toBe('failed');
    release();
    await saves.flush();
    expect((await app.projects.read('p1')).client).toBe('Yılmaz');
    expect(await stored()).toEqual(block());

    await saves.flush();
    freeDisk();
    expect(await saves.flush()).toBe(true);
    expect(saves.status).toBe('saved');
    expect(await stored()).toMatchObject({ client: 'Yılmaz', apartments: { 0: { areaM2: 150 } } });
  });

  test('an edit made while another is being written is written too', async () => {
    const { driver, open, saves, stored } = await opened();
    open.edit(setting({ name: 'Bir' }));
    driver.beforeStatement = (sql) => {
      if (sql === 'commit' && open.project.name === 'Bir') open.edit(setting({ name: 'İki' }));
    };
    await saves.flush();
    expect((await stored()).name).toBe('İki');
  });

  test('a late save does not take a project out of the bin', async () => {
    const { driver, app, open, saves } = await opened();
    open.edit(setting({ name: 'Son hâli' }));
    await app.projects.moveToBin('p1');
    await saves.flush();
    expect((await startApp(driver)).projects.list).toEqual([]);
  });

  test('text that looks like SQL stays text', async () => {
    const name = `'); drop table projects; -- "%_\\ 🔥\u0000`;
    const { open, saves, stored } = await opened();
    open.edit(setting({ name }));
    await saves.flush();
    expect((await stored()).name).toBe(name);
  });
});

describe('undo', () => {
  test('steps back and forth, is saved, and a new edit ends the way forward', async () => {
    const { open, saves, stored } = await opened();
    for (const client of ['A', 'B']) open.edit(setting({ client }));
    open.undo();
    await saves.flush();
    expect((await stored()).client).toBe('A');
    open.redo();
    expect(open.project.client).toBe('B');
    open.undo();
    open.edit(setting({ client: 'C' }));
    expect(open.peek().future).toEqual([]);
  });

  test('the keystrokes of one entry are one step, and a refused entry leaves none', async () => {
    const { open } = await opened();
    for (const loadOverrideKw of [1, 12, 120]) open.edit(setting({ loadOverrideKw }), { run: 'load' });
    open.edit(setting({ indoorTempC: 22 }), { run: 'indoor' });
    open.edit(setting({ indoorTempC: null }), { run: 'indoor', abandon: true });
    expect(open.project).toMatchObject({ loadOverrideKw: 120, indoorTempC: null });
    open.undo();
    expect([open.project.loadOverrideKw, open.canUndo]).toEqual([null, false]);
  });

  test('a refused entry returns to its start also when a switch was tapped halfway, and keeps the switch', async () => {
    const { open } = await opened();
    open.edit(setting({ boilerKwOverride: 4 }), { run: 'size' });
    open.edit(setting({ tankEnabled: true }));
    open.edit(setting({ boilerKwOverride: 45 }), { run: 'size' });
    open.edit(setting({ boilerKwOverride: null }), { run: 'size', abandon: true });
    expect(open.project).toMatchObject({ boilerKwOverride: null, tankEnabled: true });
  });

  test('goes back 100 steps, and never unreads the disclaimer', async () => {
    const { open } = await opened();
    for (let step = 1; step <= 120; step++) open.edit(setting({ loadOverrideKw: step }));
    open.acceptDisclaimer();
    while (open.canUndo) open.undo();
    expect(open.project).toMatchObject({ loadOverrideKw: 20, disclaimerSeen: true });
  });
});

describe('pages', () => {
  test('editing one of 5,000 flats writes the summary, the head and one page', async () => {
    const { driver, open, saves } = await opened(block({ floors: 100, flats: 50 }));
    const writes = [];
    driver.beforeStatement = (sql) => /^(insert|update|delete)/.test(sql) && writes.push(sql);
    open.edit(withArea(3210, 77));
    await saves.flush();
    expect(writes).toHaveLength(3);
  });

  test('after any run of growing, shrinking and undoing, the disk holds the project and no spare page', async () => {
    const { apartments } = block({ floors: 20, flats: 50 });
    const size = fc.oneof(fc.constantFrom(1, 199, 200, 201, 400, 401), fc.integer({ min: 1, max: 1000 }));
    const step = fc.record({ size, undo: fc.boolean(), wait: fc.boolean() });
    const holds = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const { driver, open, saves, stored } = await opened();
      for (const { size, undo, wait } of steps) {
        open.edit(setting({ apartments: apartments.slice(0, size) }));
        open.edit(withArea(size - 1, 55));
        if (undo) open.undo();
        if (wait) await saves.flush();
      }
      await saves.flush();
      expect(await stored()).toEqual(open.project);
      expect(onDisk(driver).project_pages).toHaveLength(1 + Math.ceil(open.project.apartments.length / 200));
    });
    await fc.assert(holds, { numRuns: 20 });
  });
});

test('a duplicate lives its own life, also after the original is deleted', async () => {
  const { driver, app } = await freshApp();
  const { layouts, apartments } = fullJob();
  const original = block({ layouts, apartments });
  await app.projects.add(block({ id: 'plain' }));
  await app.projects.add(original);
  for (const id of ['plain', 'p1']) await app.projects.duplicate(id, `${id} kopya`);
  const idOf = (name) => app.projects.list.find((summary) => summary.name === name).id;
  await app.projects.edit(idOf('plain kopya'), withArea(0, 150));
  await app.services.saves.flush();

  const { projects } = await startApp(driver);
  const loadKw = async (id) => designOf(await projects.read(id)).loads.loadKw.value;
  // 600 and 650 m² × 70 W/m² × 32 K ÷ 30 K
  expect(await loadKw('plain')).toBeCloseTo(44.8, 9);
  expect(await loadKw(idOf('plain kopya'))).toBeCloseTo(48.5333, 4);
  await projects.moveToBin('p1');
  expect(await projects.read(idOf('p1 kopya'))).toMatchObject({ layouts, apartments });
});

describe('a project never outgrows its file', () => {
  const layoutsOf = (count, rooms) =>
    Array.from({ length: count }, (_, n) => ({ id: `l${n}`, rooms, manifolds: null }));
  const roomsWith = (changes) =>
    Array.from({ length: 199 }, (_, n) => ({ ...newRoom(`r${n}`, 'hall', 1), ...changes }));
  const circuits = Array.from({ length: 9 }, (_, n) => ({ number: n + 1, lengthM: 50, supplyLenM: 5, flowLh: null }));

  test.each([
    // 1,991 records a layout; and about 170 kB a layout.
    ['records', roomsWith({ circuits }), 100, 101],
    ['bytes', roomsWith({ name: '₺'.repeat(200) }), 235, 260],
  ])('in %s', async (_, rooms, fitting, tooMany) => {
    const { app, open, saves } = await opened();
    open.edit(setting({ layouts: layoutsOf(tooMany, rooms) }));
    expect([open.project.layouts.length, app.projects.refusedAnEdit]).toEqual([0, true]);
    app.projects.dismissRefusal();
    open.edit(setting({ layouts: layoutsOf(fitting, rooms) }));
    expect(app.projects.refusedAnEdit).toBe(false);
    expect(readProject(writeProjectFile(open.project)).layouts.length).toBe(fitting);
    open.undo();
    await saves.flush();
  });
});
