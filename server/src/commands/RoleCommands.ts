import type {Command} from 'commander';
import {addressSchema} from '../../../core/accounts/AccountSchema';
import {ensureUser, revokeMaintainer} from '../features/accounts/Users';
import {parse} from '../http/Refusal';
import {withDatabase} from './AdminCommand';

export const addRoleCommands = (program: Command): void => {
  program
    .command('grant <email>')
    .description('make a maintainer, who need not have signed in yet')
    .action(async (typed: string) => {
      const {email} = parse(addressSchema, {email: typed});
      await withDatabase(db => ensureUser(db, email, 'maintainer'));
      console.log(`${email} is a maintainer.`);
    });

  program
    .command('revoke <email>')
    .description('make a maintainer a player again')
    .action(async (typed: string) => {
      const {email} = parse(addressSchema, {email: typed});
      // A mistyped address must not look like a revoked one.
      if (!(await withDatabase(db => revokeMaintainer(db, email)))) {
        throw new Error(`${email} has no account.`);
      }
      console.log(`${email} is a player.`);
    });
};
