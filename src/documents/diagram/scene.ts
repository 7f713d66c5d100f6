import type { Design } from '@/core/design/design';
import { findEquipment } from '@/core/design/plant/equipment';
import type { Status } from '@/core/design/results';
import { memoLast } from '@/core/memo';
import type { Project } from '@/core/project/project';
import type { Locale } from '@/i18n/locale';
import { sectionText } from '@/i18n/text/common';

import { defaultArrangement, rearranged, type Arrangement } from './arrangement';
import { drawPlant, EVERYTHING, extentOf, type Selection, type Words } from './drawing';
import { shifted } from './geometry';
import type { PlantOutline } from './layout/outline';
import { planOf } from './layout/plan';
import type { Layer, Scene } from './primitives';
import { drawSheet, type Sheet } from './sheet';
import { titleBlockOf, wordsOf } from './words';

export interface Diagram {
  arrangement: Arrangement;
  words: Words;
  plant: Layer[];
  sheet: Sheet;
}

const STATUSES: readonly Status[] = ['ok', 'warning', 'missing', 'disabled'];
const needsAttention = (status: Status): boolean => status === 'warning' || status === 'missing';

/** A document shows what will be built: nothing greyed and no ticks, but every open point. */
const ON_PAPER: Selection = { ...EVERYTHING, node: (node) => !node?.off, marked: needsAttention };

export function outlineOf(project: Project, { boilers, equipment }: Design): PlantOutline {
  const keysOf = (off: boolean) =>
    equipment.filter(({ status }) => (status === 'disabled') === off).map(({ key }) => key);
  return {
    boilers: boilers.count.value,
    // A tank that cannot be sized yet is still drawn.
    tanks: Math.max(1, findEquipment(equipment, 'tank:1')!.count),
    metered: project.apartments[0]!.kind !== 'house',
    installed: keysOf(false),
    switchedOff: keysOf(true),
  };
}

/** Most edits change figures only, and then keep the plan and its routes. */
const planFor = memoLast((outline: string) => planOf(JSON.parse(outline) as PlantOutline));
const arranged = memoLast(rearranged);

export function diagramOf(project: Project, design: Design, locale: Locale, forPaper = false): Diagram {
  const plan = planFor(JSON.stringify(outlineOf(project, design)));
  const arrangement = arranged(defaultArrangement(plan), project.diagram.moved);
  const words = wordsOf(project, design, locale);
  const plant = drawPlant(arrangement, words, forPaper ? ON_PAPER : EVERYTHING);
  const shown = new Set(plan.nodes.map(({ key }) => words.captionOf(key).status));
  const statuses = forPaper ? STATUSES.filter((status) => needsAttention(status) && shown.has(status)) : STATUSES;
  const block = titleBlockOf(project, design, locale);
  return {
    arrangement,
    words,
    plant,
    sheet: drawSheet({ plan, extent: extentOf(plant), block, statuses, forPaper }, locale),
  };
}

/** The principle diagram as the documents draw it, with the user's layout. */
export function sceneOf(project: Project, design: Design, locale: Locale): Scene {
  const { plant, sheet } = diagramOf(project, design, locale, true);
  const { left, top, right, bottom } = sheet.box;
  const layers: Layer[] = [...plant, { name: 'sheet', primitives: sheet.primitives }];
  return {
    title: `${project.name} – ${locale.t(sectionText.diagram)}`,
    width: Math.ceil(right - left),
    height: Math.ceil(bottom - top),
    layers: layers.map(({ name, primitives }) => ({ name, primitives: shifted(primitives, { x: -left, y: -top }) })),
  };
}
