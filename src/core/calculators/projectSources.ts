import { envelopePreset } from '@/core/data/envelopePresets';
import type { Design } from '@/core/design/design';
import { maxSurfaceC } from '@/core/design/emitters/floor';
import type { RoomEmitters } from '@/core/design/emitters/types';
import type { FlatLoad, RoomLoad } from '@/core/design/loads';
import { CIRCUIT_KEYS, type CircuitKey } from '@/core/design/network/types';
import { installedEquipment, type EquipmentKind, type FigureCode } from '@/core/design/plant/equipment';
import { hottestWaterC } from '@/core/design/plant/water';
import { pipeHeadM } from '@/core/formulas/pump';
import { sumOf } from '@/core/lists';
import { buildingTotals, floorCount, type Apartment } from '@/core/project/building';
import type { CalculatorId, GivenInputs, InputValue } from '@/core/project/calculations';
import { networkValue } from '@/core/project/network';
import { plantValue } from '@/core/project/plant';
import type { Project } from '@/core/project/project';
import { KPA_PER_MWC } from '@/core/units';

import { assumedSurfaceC } from './floorInputs';

export type SourcePart = 'building' | CircuitKey | 'outerWall' | 'underAttic' | 'overBasement';

/** One part of a project, with what it knows of a calculator's inputs. */
export interface ProjectSource {
  key: string;
  about: { part: SourcePart } | { equipment: EquipmentKind } | { apartment: Apartment; flat: FlatLoad; room: RoomLoad };
  inputs: () => GivenInputs;
}

type Facts = Record<string, InputValue | null | undefined>;
type Sources = (project: Project, design: Design, apartmentId?: string) => ProjectSource[];

/** Five digits keep a field readable, and are far finer than any of the methods. */
function tidy(facts: Facts): GivenInputs {
  const inputs: GivenInputs = {};
  for (const [name, value] of Object.entries(facts)) {
    if (value === null || value === undefined) continue;
    inputs[name] = typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(5)) : value;
  }
  return inputs;
}

const part = (key: SourcePart, facts: Facts): ProjectSource => ({
  key,
  about: { part: key },
  inputs: () => tidy(facts),
});

function fluidFacts({ plant }: Project): Facts {
  return { fluid: plant.fluid, glycolPct: plant.fluid === 'water' ? null : plantValue(plant, 'glycolPct') };
}

function circuitsOf(project: Project, design: Design) {
  return CIRCUIT_KEYS.flatMap((key) => {
    const emitters = design.emitters[key];
    const network = design.network[key];
    if (!emitters || !network) return [];
    const water = { ...fluidFacts(project), tempC: network.meanC };
    return [{ key, network, water, loadKw: emitters.heatKw, deltaTK: emitters.supplyC - emitters.returnC }];
  });
}

/** Each of these kinds that the plant holds and has sized, by the figures on its label. */
function fromEquipment(
  kinds: EquipmentKind[],
  factsOf: (figure: (code: FigureCode | 'need') => number | undefined, project: Project, design: Design) => Facts,
): Sources {
  return (project, design) =>
    installedEquipment(design.equipment)
      .filter(({ kind, need }) => kinds.includes(kind) && need)
      .map(({ kind, figures, need }) => ({
        key: kind,
        about: { equipment: kind },
        inputs: () => tidy(factsOf((code) => (code === 'need' ? need : figures[code])?.value, project, design)),
      }));
}

/** The rooms of one flat of each kind, or of the one asked for. */
function fromRooms(
  serves: (room: RoomEmitters) => boolean,
  factsOf: (room: RoomEmitters, project: Project, design: Design) => Facts,
): Sources {
  return (project, design, apartmentId) => {
    const seen = new Set<object>();
    return design.emitters.flats.flatMap((flat, index) => {
      const apartment = project.apartments[index]!;
      if (apartmentId === undefined ? seen.has(flat) : apartment.id !== apartmentId) return [];
      seen.add(flat);
      return flat.rooms.filter(serves).map((room) => ({
        key: `room/${apartment.id}/${room.load.room.id}`,
        about: { apartment, flat: flat.load, room: room.load },
        inputs: () => tidy(factsOf(room, project, design)),
      }));
    });
  };
}

const hasLoops = ({ loops }: RoomEmitters): boolean => loops.length > 0;

function floorFacts({ floor, load }: RoomEmitters, { emitters }: Design): Facts {
  const basis = emitters.basis.floor!;
  const surfaceC = maxSurfaceC(load.room);
  return {
    areaM2: floor!.heatedM2,
    spacingCm: floor!.spacingCm,
    supplyC: emitters.ufh?.supplyC,
    roomC: load.tempC,
    maxSurfaceC: surfaceC === assumedSurfaceC(load.tempC) ? null : surfaceC,
    covering: load.room.covering,
    coveringM2KW: basis.coveringsM2KW[load.room.covering],
    pipeOuterMm: basis.pipe.outerMm,
    pipeWallMm: basis.pipe.wallMm,
    screedMm: basis.screedMm,
    screedWmK: basis.screedWmK,
  };
}

function dwellingFacts({ apartments }: Project) {
  const { dwellings, occupants, withoutOccupants } = buildingTotals(apartments);
  return { flats: dwellings || null, occupants: (withoutOccupants.length === 0 && occupants) || null };
}

const building =
  (factsOf: (project: Project, design: Design) => Facts): Sources =>
  (project, design) => [part('building', factsOf(project, design))];

const SOURCES: Record<Exclude<CalculatorId, 'converter'>, Sources> = {
  pump: (project, design) => {
    const lengthM = design.network.farthestFlatM || null;
    const pipeworkKpa = pipeHeadM({ lengthM: lengthM ?? 0 }) * KPA_PER_MWC;
    const circuits = circuitsOf(project, design).map(({ key, water, loadKw, deltaTK }) => {
      // The components take the rest of the drop that the project has calculated, so that both give one head.
      const dropKpa = design.plant.circuits[key]?.pump.dropKpa;
      const componentsKpa = dropKpa === undefined ? null : Math.max(0, dropKpa - pipeworkKpa);
      const circuit = key === 'ufh' ? 'underfloor' : 'radiators';
      return part(key, { loadKw, circuit, deltaTK, lengthM, componentsKpa, ...water });
    });
    return [...circuits, part('building', { loadKw: design.loads.loadKw.value, lengthM, ...fluidFacts(project) })];
  },
  pipe: (project, design) =>
    circuitsOf(project, design).map(({ key, water, loadKw, deltaTK }) =>
      part(key, {
        loadKw,
        deltaTK,
        series: project.network.riserSeries,
        maxVelocityMs: networkValue(project.network, 'riserVelocityMs'),
        maxGradientPaM: networkValue(project.network, 'riserGradientPaM'),
        ...water,
      }),
    ),
  valve: (project, design) =>
    circuitsOf(project, design).map(({ key, water, network }) =>
      part(key, { flowM3h: network.flowM3h, pressureDropKpa: plantValue(project.plant, 'mixerDropKpa'), ...water }),
    ),
  mixing: fromEquipment(['mixer:ufh', 'mixer:radiators'], (figure, project) => ({
    flowM3h: figure('flow'),
    supplyC: figure('supply'),
    returnC: figure('return'),
    headerC: figure('header'),
    pressureDropKpa: plantValue(project.plant, 'mixerDropKpa'),
    ...fluidFacts(project),
  })),
  cascade: building((project, { boilers }) => ({
    loadKw: boilers.heatingKw,
    reheatKw: boilers.reheatKw || null,
    hotWater: project.hotWaterMode,
    sizesKw: project.basis.boilerSizesKw,
  })),
  expansion: fromEquipment(['expansion:main'], (figure, project, design) => ({
    systemVolumeL: figure('systemVolume'),
    maxTempC: hottestWaterC(project, design.plant.water),
    staticHeightM: design.network.staticHeightM,
    safetyValveBar: figure('setting'),

    ...fluidFacts(project),
  })),
  plateHx: (project, design) => {
    const fitted = fromEquipment(['heatExchanger'], (figure) => ({
      loadKw: figure('need'),
      hotInC: figure('primaryIn'),
      hotOutC: figure('primaryOut'),
      coldInC: figure('secondaryIn'),
      coldOutC: figure('secondaryOut'),
      // The project's U already allows for fouling.
      uWm2K: plantValue(project.plant, 'exchangerUWm2K'),
      foulingM2KW: 0,
      ...fluidFacts(project),
    }))(project, design);
    const { boilerSupplyC, boilerReturnC } = design.plant.water;
    const boilerSide = { loadKw: design.boilers.needKw, hotInC: boilerSupplyC.value, hotOutC: boilerReturnC.value };
    return fitted.length > 0 ? fitted : [part('building', boilerSide)];
  },
  separator: fromEquipment(['separator'], (figure) => ({
    primaryFlowM3h: figure('primaryFlow'),
    secondaryFlowM3h: figure('secondaryFlow'),
  })),
  gas: building(({ plant }, { boilers }) => ({
    outputKw: boilers.unitKw.value,
    count: boilers.count.value,
    efficiencyPct: plantValue(plant, 'gasEfficiencyPct'),
  })),
  ufh: fromRooms(hasLoops, (room, project, design) => ({
    ...floorFacts(room, design),
    supplyLenM: room.loops[0]!.supplyLenM,
    loadW: sumOf(room.loops, ({ heatW }) => heatW) || null,
    deltaTK: design.emitters.basis.floor!.deltaTK,
    ...fluidFacts(project),
  })),
  floorOutput: fromRooms(hasLoops, (room, _project, design) => ({
    ...floorFacts(room, design),
    returnC: design.emitters.ufh?.returnC,
  })),
  radiator: fromRooms(
    ({ needW }) => needW > 0,
    ({ needW, radiators, load }, _project, { emitters }) => {
      const { ratedWm, supplyC, returnC, exponent, maxLengthMm } = emitters.basis.radiators ?? {};
      const shareW = sumOf(radiators, ({ heatW }) => heatW) || needW;
      return { needW: shareW, ratedWm, supplyC, returnC, exponent, maxLengthMm, roomC: load.tempC };
    },
  ),
  fancoil: (project, design, apartmentId) => [
    part('building', { loadKw: design.loads.loadKw.value, ...fluidFacts(project) }),
    ...fromRooms(
      ({ needW }) => needW > 0,
      ({ needW }) => ({ loadKw: needW / 1000, ...fluidFacts(project) }),
    )(project, design, apartmentId),
  ],
  uValue: (_project, { climate }) => {
    const { wallUWm2K, roofUWm2K, floorUWm2K } = envelopePreset('current', climate.place.zone);
    return [
      part('outerWall', { element: 'outerWall', targetWm2K: wallUWm2K, deltaTK: climate.indoorC - climate.outdoorC }),
      part('underAttic', { element: 'underAttic', targetWm2K: roofUWm2K }),
      part('overBasement', { element: 'overBasement', targetWm2K: floorUWm2K }),
    ];
  },
  tank: building((project, { tank }) => ({
    method: 'byOccupants',
    occupants: dwellingFacts(project).occupants,
    litresPerPerson: project.litresPerPerson,
    volumeL:
      tank?.size &&
      (project.tankCountOverride ?? project.tankLitreOverride ?? project.tankNeedOverrideL) &&
      tank.size.totalL,
    coilKw: project.coilKw && project.coilKw * (tank?.size?.count.value ?? 1),
    reheatTimeMin: project.reheatMin,
    sizesL: project.basis.tankSizesL,
  })),
  booster: building((project) => {
    const { flats, occupants } = dwellingFacts(project);
    // The set stands in the basement, and the highest outlet is near the top floor's ceiling.
    const staticHeightM = (floorCount(project.apartments) + 1) * networkValue(project.network, 'floorHeightM');
    return { flats, personsPerFlat: flats && occupants && occupants / flats, staticHeightM };
  }),
  coldWater: building((project) => {
    const { flats, occupants } = dwellingFacts(project);
    return { flats, persons: occupants };
  }),
};

export function fillsFromProjects(id: CalculatorId): id is keyof typeof SOURCES {
  return id in SOURCES;
}

export function projectSources(id: CalculatorId, project: Project, design: Design): ProjectSource[] {
  return fillsFromProjects(id) ? SOURCES[id](project, design) : [];
}

/** Null where that part of the project is gone. */
export function projectSource(id: CalculatorId, key: string, project: Project, design: Design): ProjectSource | null {
  const apartmentId = key.split('/')[1] ?? '';
  return (
    (fillsFromProjects(id) && SOURCES[id](project, design, apartmentId).find((source) => source.key === key)) || null
  );
}
