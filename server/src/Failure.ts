import {DrizzleQueryError} from 'drizzle-orm';

type Failure = NodeJS.ErrnoException & {port?: number};

const NO_ANSWER =
  /^(ECONNREFUSED|ECONNRESET|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|E\w+UNREACH|57P03)$/;

/** The error beneath Drizzle's, whose message holds the query's parameters. */
export const causeOf = (error: Error): Failure =>
  (error instanceof DrizzleQueryError && error.cause) || error;

/** For the log: without the message, which can quote what a user sent. */
export const traceOf = (error: Error): object => {
  const {name, code, stack, message} = causeOf(error);
  return {kind: name, code, at: stack?.replace(message, '')};
};

/** Why an entry point could not go on, in words for whoever started it. */
export const explainFailure = (error: Error): string => {
  const {code = '', message, port} = causeOf(error);
  if (code === 'EADDRINUSE') {
    return `Port ${port} is taken. Stop what uses it, or set PORT to another.`;
  }
  if (NO_ANSWER.test(code) || message.startsWith('Connection terminated')) {
    return 'PostgreSQL does not answer. Start it, or set DATABASE_URL to its address, such as postgresql://user:password@localhost:5432/beatroam.';
  }
  // The client itself gives up, with no code, when it has no password to send.
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return `PostgreSQL refused the login (${message}). Set DATABASE_URL with a role and password that it knows, such as postgresql://user:password@localhost:5432/beatroam.`;
  }
  return message;
};
