import type { Command } from 'commander';

import type { WithServices } from '../feature';
import { backUp } from './back-up';
import { restore } from './restore';

export function addBackupCommands(
  program: Command,
  withServices: WithServices,
): void {
  program
    .command('backup')
    .description('write the database to a new file, even while it is served')
    .argument('<file>')
    .action((file: string) =>
      withServices(async ({ db }) => {
        console.log(`Backed up ${await backUp(db, file)} rows to ${file}.`);
      }),
    );

  program
    .command('restore')
    .description('fill an empty database from a backup')
    .argument('<file>')
    .action((file: string) =>
      withServices(async ({ db }) => {
        console.log(
          `Restored ${await restore(db, file)} rows. Members must sign in again, and operators need new tokens.`,
        );
      }),
    );
}
