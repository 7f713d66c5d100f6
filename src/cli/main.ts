import { Command } from 'commander';

import { oneLine } from '@/i18n/strings';

import { calcCommand } from './calc';
import { designCommand } from './design';
import { exportCommand } from './export';
import { InputError } from './input';
import { newCommand } from './new';

const program = new Command('plumbcalc').description('Heating pre-design from the command line.');
for (const command of [newCommand(), designCommand(), calcCommand(), exportCommand()]) program.addCommand(command);

// A reader such as `head` may close the pipe early, which is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof InputError)) throw error;
  program.error(`error: ${oneLine(error.message)}`);
});
