import { writeFileSync } from 'node:fs';

import { Command } from 'commander';

import { designOf } from '@/core/design/design';
import { writeInp } from '@/documents/epanet/writeInp';

import { InputError } from './input';
import { loadProject } from './projectFile';

export function exportCommand(): Command {
  return new Command('export')
    .description('write the documents of a project file')
    .argument('<file>', 'a project file, or - for standard input')
    .requiredOption('--inp <out>', 'the pipe network for EPANET')
    .action((path: string, options: { inp: string }) => {
      const project = loadProject(path);
      const text = writeInp(project, designOf(project));
      if (text === null) throw new InputError('--inp: the project has no loops or radiators.');
      writeFileSync(options.inp, text);
    });
}
