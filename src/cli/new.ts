import { randomUUID } from 'node:crypto';

import { Command } from 'commander';

import { placeName } from '@/core/data/places';
import { writeProjectFile } from '@/core/files/projectFile';
import { DEFAULT_BASIS, INSULATION_LEVELS, type Insulation } from '@/core/project/basis';
import { BUILDING_RULES, evenBlock, reshape } from '@/core/project/building';
import { newProject, outdoorRule, type Project } from '@/core/project/project';
import { FLAT_TYPES, giveTypicalRooms, type FlatType } from '@/core/project/typicalRooms';
import { MAX_NAME_LENGTH, nameSchema } from '@/core/schemas';

import { choiceOption, InputError, numberArgument } from './input';
import { placeArgument } from './place';

interface NewOptions {
  province: string;
  district?: string;
  outdoor?: string;
  floors: string;
  flats: string;
  area: string;
  insulation: Insulation;
  name?: string;
  tank?: boolean;
  emitter: 'ufh' | 'radiator' | 'both';
  rooms?: FlatType;
  exchanger?: boolean;
}

function projectFrom(options: NewOptions): Project {
  const place = placeArgument(options.province, options.district);
  const outdoorC = options.outdoor === undefined ? null : numberArgument('--outdoor', options.outdoor, outdoorRule());
  if ((outdoorC ?? place.designOutdoorC) === null) {
    throw new InputError(
      `${place.district} is colder than its province and has no listed temperature: give --outdoor.`,
    );
  }
  const name = options.name ?? placeName(place);
  if (!nameSchema().isValidSync(name)) throw new InputError(`--name takes 1 to ${MAX_NAME_LENGTH} characters.`);
  const shape = evenBlock(
    numberArgument('--floors', options.floors, BUILDING_RULES.floors),
    numberArgument('--flats', options.flats, BUILDING_RULES.flatsPerFloor),
  );
  const areaM2 = numberArgument('--area', options.area, BUILDING_RULES.areaM2);
  const facts = {
    name,
    provinceCode: place.provinceCode,
    district: place.district,
    outdoorOverrideC: outdoorC,
    insulation: options.insulation,
    apartments: reshape([], shape, { flat: areaM2, shop: areaM2, house: areaM2 }),
  };
  const project = {
    ...newProject(facts, { id: randomUUID(), now: new Date().toISOString(), basis: DEFAULT_BASIS }),
    tankEnabled: options.tank ?? false,
    exchangerEnabled: options.exchanger ?? false,
    ufhEnabled: options.emitter !== 'radiator',
    radiatorsEnabled: options.emitter !== 'ufh',
  };
  return options.rooms ? giveTypicalRooms(options.rooms)(project) : project;
}

export function newCommand(): Command {
  return new Command('new')
    .description('print a project file for a block of like flats')
    .requiredOption('--province <code or name>', 'plate code or name, such as 06 or izmir')
    .option('--district <name>', 'a listed district of that province')
    .option('--outdoor <°C>', 'design outdoor temperature, instead of the listed one')
    .requiredOption('--floors <count>', 'number of floors')
    .requiredOption('--flats <count>', 'flats on each floor')
    .requiredOption('--area <m²>', 'net area of each flat')
    .addOption(choiceOption('--insulation <level>', 'insulation level', INSULATION_LEVELS).makeOptionMandatory())
    .option('--name <text>', 'project name')
    .option('--tank', 'add a hot-water tank')
    .addOption(
      choiceOption(
        '--emitter <kind>',
        'what heats the rooms; both puts radiators in bathrooms and where the floor falls short',
        ['ufh', 'radiator', 'both'],
        'ufh',
      ),
    )
    .addOption(choiceOption('--rooms <type>', 'give every flat typical rooms, scaled to its area', FLAT_TYPES))
    .option('--exchanger', 'a plate exchanger instead of the separator')
    .action((options: NewOptions) => console.log(writeProjectFile(projectFrom(options))));
}
