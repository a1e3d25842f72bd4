import {randomInt} from 'node:crypto';
import {and, eq, lt, not, sql} from 'drizzle-orm';
import {
  CODE_LENGTH,
  CODE_MINUTES,
} from '../../../../core/accounts/AccountSchema';
import type {Session} from '../../../../core/accounts/User';
import {message, type Say} from '../../../../core/messages/Message';
import {faultIn, Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {signInCodes} from './AccountTables';
import {withinHourlyLimits} from './HourlyLimits';
import {keyedHash} from './KeyedHash';
import {issueToken} from './Tokens';
import {ensureUser} from './Users';

const MOST_TRIES = 5;

export const CODE_LAPSED = sql`${signInCodes.expiresAt} <= now()`;

interface CodeRequest {
  email: string;
  /** The caller's network address. */
  client: string;
  say: Say;
  onMailFailure: (error: NodeJS.ErrnoException) => void;
}

export const sendCode = (
  context: ServerContext,
  {email, client, say, onMailFailure}: CodeRequest,
): Promise<void> => {
  const {db, mailer, codeSecret} = context;
  const limits = [
    {key: ['codes for, from', email, client], most: 5},
    {key: ['codes from', client], most: 60},
    {key: ['codes for', email], most: 20},
  ];
  return withinHourlyLimits(
    context,
    limits,
    'accounts.tooManyCodes',
    async () => {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        '0',
      );
      await mailer
        .send({
          to: email,
          subject: say(message('accounts.mailSubject', {code})),
          text: say(
            message('accounts.mailText', {code, minutes: CODE_MINUTES}),
          ),
        })
        .catch(error => {
          onMailFailure(error);
          throw new Refusal(503, message('accounts.mailDown'));
        });
      // Stored only once it is on its way, so a failed mail leaves the earlier code good.
      const fresh = {
        codeHash: keyedHash(codeSecret, email, code),
        tries: 0,
        expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
      };
      await db
        .insert(signInCodes)
        .values({addressHash: keyedHash(codeSecret, email), ...fresh})
        .onConflictDoUpdate({target: signInCodes.addressHash, set: fresh});
    },
  );
};

const refuseCode = (why: 'wrongCode' | 'lapsedCode'): Refusal =>
  faultIn('code', message(`accounts.${why}`));

export const redeemCode = async (
  {db, codeSecret}: ServerContext,
  email: string,
  code: string,
): Promise<Session> => {
  const isAddress = eq(signInCodes.addressHash, keyedHash(codeSecret, email));
  const codeHash = keyedHash(codeSecret, email, code);
  // The try is spent before comparing, so parallel guesses gain nothing.
  const [tried] = await db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} + 1`})
    .where(and(isAddress, lt(signInCodes.tries, MOST_TRIES), not(CODE_LAPSED)))
    .returning();
  if (tried?.codeHash !== codeHash) {
    throw refuseCode(tried?.tries < MOST_TRIES ? 'wrongCode' : 'lapsedCode');
  }
  return db.transaction(async tx => {
    const {rowCount} = await tx
      .delete(signInCodes)
      .where(and(isAddress, eq(signInCodes.codeHash, codeHash)));
    if (!rowCount) {
      throw refuseCode('lapsedCode');
    }
    const user = await ensureUser(tx, email);
    return {token: await issueToken(tx, user.id), user};
  });
};
