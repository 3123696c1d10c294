import { Command } from 'commander';
import { startDataEpoch } from '../dataEpoch';
import { applySetting, environmentSchema, parseSettings } from '../startup/environment';
import { openPostgresStore } from '../store/postgres/openPostgresStore';
import { addFeedbackCommands } from './feedbackCommands';
import { addMemberCommands } from './memberCommands';
import { addPinCommands } from './pinCommands';
import { addProjectCommands } from './projectCommands';
import type { AdminContext, BindAction } from './types';
import { addUserCommands } from './userCommands';

const databaseSchema = environmentSchema.pick({ DATABASE_URL: true });

interface Terminal extends Omit<AdminContext, 'store'> {
  printOutput(text: string): void;
}

/** Connects only when a command runs, so that `--help` needs no database. */
function createActionBinder(terminal: Terminal): BindAction {
  return runCommand =>
    async (...commandArguments) => {
      const { DATABASE_URL } = parseSettings(databaseSchema, terminal.variables);
      const store = await applySetting('DATABASE_URL', () => openPostgresStore(DATABASE_URL));
      try {
        terminal.printOutput(await runCommand({ ...terminal, store }, ...commandArguments));
      } finally {
        await store.close();
      }
    };
}

async function startEpoch({ store }: AdminContext): Promise<string> {
  await startDataEpoch(store.metadata);
  return 'Started a new data epoch';
}

export function createAdminProgram(terminal: Terminal): Command {
  const program = new Command('npm run admin --').description('Administers an Inkhall server.');
  const bindAction = createActionBinder(terminal);

  addUserCommands(program, bindAction);
  addProjectCommands(program, bindAction);
  addMemberCommands(program, bindAction);
  addFeedbackCommands(program, bindAction);
  addPinCommands(program, bindAction, terminal.printOutput);
  program
    .command('start-epoch')
    .description('make every phone reload its projects, after a restore')
    .action(bindAction(startEpoch));
  return program;
}
