import {Command} from 'commander';
import {describeFailure} from './commands/AdminCommand';
import {addImportCommands} from './commands/ImportCommands';
import {addRoleCommands} from './commands/RoleCommands';

const program = new Command('npm run admin --').description(
  'Looks after the data in the database that DATABASE_URL names.',
);
addRoleCommands(program);
addImportCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
