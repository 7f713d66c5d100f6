import type { Design } from '@/core/design/design';
import { findEquipment, type Equipment, type EquipmentType } from '@/core/design/plant/equipment';
import { placeName, placeOf } from '@/core/data/places';
import { buildingTotals } from '@/core/project/building';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { equipmentLabel, equipmentName } from '@/i18n/equipment';
import type { Locale } from '@/i18n/locale';
import { sectionText, statusText } from '@/i18n/text/common';
import { drawingText } from '@/i18n/text/drawing';

import type { Caption, Words } from './drawing';
import type { CircuitName, NoteName } from './graph';
import type { TitleBlock } from './sheet';

/** The others are plain from their symbol and the legend. */
const NAMED: readonly EquipmentType[] = ['gas', 'separator', 'heatExchanger', 'manifold', 'radiators'];

function captionOf(item: Equipment, locale: Locale): Caption {
  const { status, tag } = item;
  const [name, state] = [equipmentName(item, locale), locale.t(statusText[status])];
  const title = `${tag} ${name}`;
  if (status === 'disabled') return { status, tag, heading: name, figures: [state], spoken: `${title}, ${state}` };
  const figures = equipmentLabel(item, locale);
  const heading = NAMED.includes(item.type) ? title : tag;
  return { status, tag, heading, figures, spoken: [title, ...figures, state].join(', ') };
}

export function wordsOf(project: Project, design: Design, locale: Locale): Words {
  const { t } = locale;
  const { equipment, network, plant } = design;
  const nominal = (dn: number | null | undefined): string | null => (dn ? `DN${dn}` : null);
  const typicalFlat = buildingTotals(project.apartments).shops > 0 ? drawingText.typicalUnit : drawingText.typicalFlat;
  const circuitNotes = (name: CircuitName) => {
    const circuit = network[name];
    const bypassFlow = findEquipment(equipment, `mixer:${name}`)?.figures.bypassFlow;
    return {
      flats: circuit && t(typicalFlat, { count: circuit.flatCount }),
      size: nominal(circuit?.mainSize.dn),
      bypass: bypassFlow ? locale.quantity(bypassFlow) : null,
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
  const captions = new Map(equipment.map((item) => [item.key, captionOf(item, locale)]));
  return { captionOf: (key) => captions.get(key)!, noteOf: (name) => notes[name] };
}

export function titleBlockOf(project: Project, design: Design, { t, quantity, date }: Locale): TitleBlock {
  return {
    project: project.name,
    about: [placeName(placeOf(project)), project.client.trim()].filter(Boolean).join(' · '),
    title: t(sectionText.diagram),
    subtitle: t(project.exchangerEnabled ? drawingText.withExchanger : drawingText.withSeparator),
    load: quantity(q(design.loads.loadKw.value, 'kW')),
    date: date(project.updatedAt),
  };
}
