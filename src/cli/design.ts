import { Command } from 'commander';

import { designOf } from '@/core/design/design';
import { withPlainSpaces } from '@/i18n/strings';

import { designJson } from './designJson';
import { designText } from './designText';
import { loadProjectFile } from './projectFile';

export function designCommand(): Command {
  return new Command('design')
    .description('size the plant of a project file')
    .argument('<file>', 'a project file, or - for standard input')
    .option('--json', 'print JSON, unrounded')
    .option('--working', 'show how each piece of equipment was calculated')
    .action((path: string, options: { json?: boolean; working?: boolean }) => {
      const { project } = loadProjectFile(path);
      const design = designOf(project);
      const working = options.working ?? false;
      const text = options.json
        ? JSON.stringify(designJson(project, design, working))
        : designText(project, design, working);
      console.log(withPlainSpaces(text));
    });
}
