import { envelopePreset, type EnvelopePreset } from '@/core/data/envelopePresets';
import { placeOf } from '@/core/data/places';
import { factorWm2, INSULATION_LEVELS, type Insulation } from '@/core/project/basis';
import type { Project } from '@/core/project/project';
import type { Layout } from '@/core/project/rooms';

function withTypedLossesScaled(layout: Layout, scale: number): Layout {
  if (layout.rooms.every(({ heatLossW }) => heatLossW === null)) return layout;
  const rooms = layout.rooms.map((room) => ({ ...room, heatLossW: room.heatLossW && room.heatLossW * scale }));
  return { ...layout, rooms };
}

/**
 * The building as it would be at another level. Typed U-values and losses describe it as it stands, and left alone
 * they would show insulating as saving nothing. Insulating makes no part worse, and going without makes none better.
 */
export function atInsulation(project: Project, insulation: Insulation): Project {
  if (insulation === project.insulation) return project;
  const { zone } = placeOf(project);
  const better = INSULATION_LEVELS.indexOf(insulation) > INSULATION_LEVELS.indexOf(project.insulation);
  const preset = envelopePreset(insulation, zone);
  const emitters = { ...project.emitters };
  for (const field of Object.keys(preset) as (keyof EnvelopePreset)[]) {
    const typed = emitters[field];
    if (typed !== null) emitters[field] = (better ? Math.min : Math.max)(typed, preset[field]);
  }
  const scale = factorWm2(project.basis, insulation, zone) / factorWm2(project.basis, project.insulation, zone);
  const layouts = project.layouts.map((layout) => withTypedLossesScaled(layout, scale));
  return { ...project, insulation, emitters, layouts };
}
