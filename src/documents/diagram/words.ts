import { placeName } from '@/core/data/places';
import type { Design } from '@/core/design/design';
import {
  findEquipment,
  tagRange,
  type Equipment,
  type EquipmentType,
  type Figures,
} from '@/core/design/plant/equipment';
import { buildingTotals } from '@/core/project/building';
import type { Project } from '@/core/project/project';
import { q, type Quantity } from '@/core/units';
import { equipmentLabel, equipmentName } from '@/i18n/equipment';
import type { Locale } from '@/i18n/locale';
import { timesText } from '@/i18n/names';
import { dotted } from '@/i18n/strings';
import { sectionText, statusText } from '@/i18n/text/common';
import { drawingText } from '@/i18n/text/drawing';

import type { Caption, Words } from './drawing';
import type { CircuitName, NoteName } from './graph';
import { MAX_DRAWN } from './layout/outline';
import type { TitleBlock } from './sheet';

/** The others are plain from their symbol and the legend. */
const NAMED: readonly EquipmentType[] = ['gas', 'separator', 'heatExchanger', 'manifold', 'radiators'];

/** Figures that stand at their own pipe, and so not in the label too. */
const AT_PIPES: Partial<Record<EquipmentType, Figures>> = {
  heatExchanger: { primaryIn: undefined, secondaryOut: undefined },
  manifold: { dn: undefined },
  radiators: { dn: undefined },
};

/** How many units one symbol stands for. What belongs to a boiler or a tank is drawn, or counted, with each of those. */
function unitsPerSymbol({ kind, count }: Equipment, { equipment }: Design): number {
  if (kind === 'boiler' || kind.endsWith(':boiler')) return count / findEquipment(equipment, 'boiler:1')!.count;
  if (kind === 'tank' || kind === 'safetyValve:tank') return count / findEquipment(equipment, 'tank:1')!.count;
  return count;
}

function counted(units: number, lines: string[], locale: Locale): string[] {
  return lines.map((line, index) => (index === 0 && units > 1 ? timesText(units, line, locale) : line));
}

function figuresOf(item: Equipment, locale: Locale): string[] {
  const lines = equipmentLabel({ ...item, figures: { ...item.figures, ...AT_PIPES[item.type] } }, locale);
  // A bare pressure on a vessel would be read as its rating.
  const precharge = item.figures.precharge && locale.quantity(item.figures.precharge);
  return lines.map((line) => (line === precharge ? `p0\u00a0${line}` : line));
}

function captionOf(item: Equipment, design: Design, locale: Locale): Caption {
  const { status, type, count } = item;
  const tag = count > MAX_DRAWN[type === 'tank' ? 'tanks' : 'boilers'] ? tagRange(item) : item.tag;
  const [name, state] = [equipmentName(item, locale), locale.t(statusText[status])];
  const off = status === 'disabled';
  const units = unitsPerSymbol(item, design);
  return {
    status,
    tag,
    name: off || NAMED.includes(type) ? name : null,
    figures: off ? [state] : counted(units, figuresOf(item, locale), locale),
    spoken: [`${tag} ${name}`, ...counted(units, equipmentLabel(item, locale), locale), state].join(', '),
  };
}

export function wordsOf(project: Project, design: Design, locale: Locale): Words {
  const { t } = locale;
  const { equipment, network, plant } = design;
  const nominal = (dn: number | null | undefined): string | null => (dn ? `DN${dn}` : null);
  const figure = (given: Quantity | undefined): string | null => (given ? locale.quantity(given) : null);
  const exchanger = findEquipment(equipment, 'heatExchanger')!.figures;
  const typicalFlat = buildingTotals(project.apartments).shops > 0 ? drawingText.typicalUnit : drawingText.typicalFlat;
  const circuitNotes = (name: CircuitName) => {
    const circuit = network[name];
    return {
      flats: circuit && t(typicalFlat, { count: circuit.flatCount }),
      size: nominal(circuit?.mainSize.dn),
      bypass: figure(findEquipment(equipment, `mixer:${name}`)!.figures.bypassFlow),
    };
  };
  const [ufh, radiators] = [circuitNotes('ufh'), circuitNotes('radiators')];
  const notes: Record<NoteName, string | null> = {
    flue: t(drawingText.flue),
    condensate: t(drawingText.condensate),
    controller: t(drawingText.controller),
    mains: t(drawingText.mains),
    fill: t(drawingText.fill),
    taps: t(drawingText.taps),
    spare: t(drawingText.spare),
    primaryHeader: nominal(plant.header.primaryDn),
    secondaryHeader: nominal(plant.header.secondaryDn),
    primaryIn: figure(exchanger.primaryIn),
    primaryOut: figure(exchanger.primaryOut),
    secondaryIn: figure(exchanger.secondaryIn),
    secondaryOut: figure(exchanger.secondaryOut),
    boilerCount: t(drawingText.typical, { count: design.boilers.count.value }),
    tankCount: t(drawingText.typical, { count: findEquipment(equipment, 'tank:1')!.count }),
    'size:tank': nominal(plant.tankCircuit?.dn),
    'flats:ufh': ufh.flats,
    'size:ufh': ufh.size,
    'bypass:ufh': ufh.bypass,
    'flats:radiators': radiators.flats,
    'size:radiators': radiators.size,
    'bypass:radiators': radiators.bypass,
  };
  const captions = new Map(equipment.map((item) => [item.key, captionOf(item, design, locale)]));
  return { captionOf: (key) => captions.get(key)!, noteOf: (name) => notes[name] };
}

export function titleBlockOf(project: Project, design: Design, { t, quantity, date }: Locale): TitleBlock {
  return {
    project: project.name,
    about: dotted(placeName(design.climate.place), project.client.trim()),
    title: t(sectionText.diagram),
    subtitle: t(project.exchangerEnabled ? drawingText.withExchanger : drawingText.withSeparator),
    load: quantity(q(design.loads.loadKw.value, 'kW')),
    date: date(project.updatedAt),
    revision: project.revision.trim(),
  };
}
