import {normalizeIP} from '@fastify/rate-limit';
import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {
  addressSchema,
  profileSchema,
  signInSchema,
} from '../../../../core/accounts/AccountSchema';
import type {Session, User} from '../../../../core/accounts/User';
import {callerOf, FOR_ANYONE, FOR_MEMBERS} from '../../http/Access';
import {parse} from '../../http/Refusal';
import {languageOf, sayIn} from '../../http/Wording';
import type {ServerContext} from '../../ServerContext';
import {tokenOf} from './AccessHook';
import {signInCodes, users} from './AccountTables';
import {keepDeletingExpired} from './Expiry';
import {keyedHash} from './KeyedHash';
import {redeemCode, sendCode} from './SignInCodes';
import {revokeToken} from './Tokens';

export const addAccountRoutes = (
  app: FastifyInstance,
  context: ServerContext,
): void => {
  const {db, codeSecret} = context;
  keepDeletingExpired(app, db);

  app.post('/auth/code', FOR_ANYONE, async (request, reply) => {
    await sendCode(context, {
      email: parse(addressSchema, request.body).email,
      client: normalizeIP(request.ip),
      say: sayIn(languageOf(request)),
      // A mail server's words can repeat the address, so only the code is logged.
      onMailFailure: ({code}) => request.log.error({code}, 'mail failed'),
    });
    return reply.code(204).send();
  });

  app.post(
    '/auth/session',
    FOR_ANYONE,
    async (request, reply): Promise<Session> => {
      const {email, code} = parse(signInSchema, request.body);
      reply.header('Cache-Control', 'no-store');
      return redeemCode(context, email, code);
    },
  );

  app.delete('/auth/session', FOR_MEMBERS, async (request, reply) => {
    await revokeToken(db, tokenOf(request));
    return reply.code(204).send();
  });

  app.get('/me', FOR_MEMBERS, async request => callerOf(request));

  app.patch('/me', FOR_MEMBERS, async (request): Promise<User> => {
    const user = callerOf(request);
    const {displayName} = parse(profileSchema, request.body);
    await db.update(users).set({displayName}).where(eq(users.id, user.id));
    return {...user, displayName};
  });

  app.delete('/me', FOR_MEMBERS, async (request, reply) => {
    const {id, authId} = callerOf(request);
    await db
      .delete(signInCodes)
      .where(eq(signInCodes.addressHash, keyedHash(codeSecret, authId)));
    // All else that is the user's goes by the tables' foreign keys.
    await db.delete(users).where(eq(users.id, id));
    return reply.code(204).send();
  });
};
