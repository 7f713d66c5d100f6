import { Command } from 'commander';

import { REPORT_SECTIONS } from '@/core/documentKinds';
import { CURRENCIES } from '@/core/settings';
import { DEFAULT_UNITS, FLOW_UNITS, POWER_UNITS, PRESSURE_UNITS } from '@/core/units';
import { LANGUAGES } from '@/i18n/phrase';

import type { ExportOptions } from './exportFiles';
import { choiceOption } from './input';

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
    .addOption(choiceOption('--lang <language>', 'language of the documents', LANGUAGES, 'en'))
    .addOption(choiceOption('--power <unit>', 'unit of heat', POWER_UNITS, DEFAULT_UNITS.power))
    .addOption(choiceOption('--pressure <unit>', 'unit of head', PRESSURE_UNITS, DEFAULT_UNITS.pressure))
    .addOption(choiceOption('--flow <unit>', 'unit of flow', FLOW_UNITS, DEFAULT_UNITS.flow))
    .addOption(choiceOption('--currency <code>', 'of the offer, unless the project has its own', CURRENCIES, 'TRY'))
    .option('--without <sections>', `leave out of the report, with commas between: ${REPORT_SECTIONS.join(', ')}`)
    .option('--firm <name>', 'for the letterhead')
    .option('--engineer <name>', 'who prepared the design')
    .action(async (path: string, options: ExportOptions) => {
      // The writers are most of the program, and no other command needs them.
      const { exportFiles } = await import('./exportFiles');
      await exportFiles(path, options);
    });
}
