import { Command, Option } from 'commander';

import { REPORT_SECTIONS } from '@/core/documentKinds';
import { CURRENCIES } from '@/core/settings';
import { DEFAULT_UNITS, FLOW_UNITS, POWER_UNITS, PRESSURE_UNITS } from '@/core/units';

import type { ExportOptions } from './exportFiles';

const choice = (flags: string, description: string, choices: readonly string[], usual: string): Option =>
  new Option(flags, description).choices(choices).default(usual);

export function exportCommand(): Command {
  return new Command('export')
    .description('write the documents of a project file')
    .argument('<file>', 'a project file, or - for standard input')
    .option('--pdf <out>', 'the design report')
    .option('--fitter <out>', 'the fitter’s sheet, as PDF')
    .option('--offer <out>', 'the client’s offer, as PDF')
    .option('--xlsx <out>', 'the workbook')
    .option('--request <out>', 'the price request, as XLSX')
    .option('--request-text <out>', 'the price request, as plain text')
    .option('--svg <out>', 'the principle diagram')
    .option('--dxf <out>', 'the principle diagram, for CAD')
    .option('--inp <out>', 'the pipe network, for EPANET')
    .addOption(choice('--lang <language>', 'language of the documents', ['tr', 'en'], 'en'))
    .addOption(choice('--power <unit>', 'unit of heat', POWER_UNITS, DEFAULT_UNITS.power))
    .addOption(choice('--pressure <unit>', 'unit of head', PRESSURE_UNITS, DEFAULT_UNITS.pressure))
    .addOption(choice('--flow <unit>', 'unit of flow', FLOW_UNITS, DEFAULT_UNITS.flow))
    .addOption(choice('--currency <code>', 'of the offer, unless the project has its own', CURRENCIES, 'TRY'))
    .option('--without <sections>', `leave out of the report, with commas between: ${REPORT_SECTIONS.join(', ')}`)
    .option('--firm <name>', 'for the letterhead')
    .option('--engineer <name>', 'who prepared the design')
    .action(async (path: string, options: ExportOptions) => {
      // The writers are most of the program, and no other command needs them.
      const { exportFiles } = await import('./exportFiles');
      await exportFiles(path, options);
    });
}
