import {migrateDatabase, openDatabase} from './database/Database';
import {explainFailure} from './Failure';
import {createSmtpMailer} from './mail/SmtpMailer';
import {buildServer} from './Server';
import {readSettings} from './Settings';

const STOP_WITHIN_MS = 25_000;

const fail = (error: Error): never => {
  console.error(explainFailure(error));
  process.exit(1);
};

const main = async (): Promise<void> => {
  const settings = readSettings();
  const db = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const app = buildServer({
    db,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    codeSecret: settings.CODE_SECRET,
    trustProxy: settings.TRUST_PROXY,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    logStream: process.stdout,
  });
  // npm passes on a signal that the terminal also sends, so one can come twice.
  const signalled = new Promise<string>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await app.listen({host: settings.HOST, port: settings.PORT});

  app.log.info({signal: await signalled}, 'stopping');
  setTimeout(
    () => fail(new Error('Stopped with calls still unanswered.')),
    STOP_WITHIN_MS,
  ).unref();
  await app.close();
  await db.$client.end();
};

main().catch(fail);
