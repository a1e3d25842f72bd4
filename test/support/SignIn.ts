import {issueToken} from '../../server/src/features/accounts/Tokens';
import {ensureUser} from '../../server/src/features/accounts/Users';

/** An account with a token of its own, made straight in the test's database. */
export const signIn = async (server, email, role = 'player') => {
  const user = await ensureUser(server.db, email, role);
  return {token: await issueToken(server.db, user.id), user};
};
