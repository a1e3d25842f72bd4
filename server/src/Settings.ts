import {existsSync, readFileSync} from 'node:fs';
import {isIP} from 'node:net';
import {parseEnv} from 'node:util';
import pickBy from 'lodash/pickBy';
import {number, object, string, type InferType} from 'yup';
import {validate} from '../../core/validation/Validate';

type Environment = Record<string, string | undefined>;

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isProxyList = (list: string): boolean =>
  list
    .split(',')
    .map(entry => entry.trim())
    .every(entry => NAMED_RANGES.includes(entry) || isIP(entry.split('/')[0]));

const schema = object({
  DATABASE_URL: string()
    .matches(/^postgres(ql)?:\/\//)
    .required(),
  SMTP_URL: string()
    .matches(/^smtps?:\/\/./)
    .required(),
  MAIL_FROM: string().matches(/\S@\S/).required(),
  CODE_SECRET: string().min(32).required(),
  PORT: number().integer().min(0).max(65_535).default(3000),
  HOST: string().default('127.0.0.1'),
  TRUST_PROXY: string().default('loopback').test(isProxyList),
  RATE_LIMIT_PER_MINUTE: number().integer().min(1).default(1200),
});

type Settings = InferType<typeof schema>;

// A fault never repeats the value, which may be a secret.
const EXPECTED: Record<keyof Settings, string> = {
  DATABASE_URL: 'an address such as postgresql://user:password@host/beatroam',
  SMTP_URL: 'an address such as smtps://user:password@host',
  MAIL_FROM: 'the e-mail address that sign-in codes come from',
  CODE_SECRET: '32 or more random characters',
  PORT: 'a port number',
  HOST: 'an address to listen on',
  TRUST_PROXY: `addresses, CIDR ranges or ${NAMED_RANGES.join(', ')}, separated by commas`,
  RATE_LIMIT_PER_MINUTE: 'a whole number above zero',
};

/** The environment, over `.env` where there is one. An empty value is unset. */
export const readEnvironment = (): Environment => ({
  ...(existsSync('.env') && pickBy(parseEnv(readFileSync('.env', 'utf8')))),
  ...pickBy(process.env),
});

/** Throws an error that names every setting that is missing or unfit. */
export const readSettings = (environment = readEnvironment()): Settings => {
  const checked = validate(schema, environment);
  if (checked.ok) {
    return checked.value;
  }
  const lines = Object.entries(EXPECTED)
    .filter(([name]) => name in checked.faults)
    .map(
      ([name, expected]) =>
        `  ${name} is ${environment[name] ? 'not valid' : 'missing'}: it takes ${expected}.`,
    );
  throw new Error(
    ['Set these in the environment or in .env:', ...lines].join('\n'),
  );
};
