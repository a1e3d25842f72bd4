import {parseArgs} from 'node:util';
import {explainFailure} from '../server/src/Failure';
import {users} from '../server/src/features/accounts/AccountTables';
import {ensureUser} from '../server/src/features/accounts/Users';
import {FOR_ANYONE} from '../server/src/http/Access';
import {readEnvironment} from '../server/src/Settings';
import {serveLivePreview} from './PreviewHost';
import {sampleCatalogue} from './samples/SampleCatalogue';
import {createDevelopmentDatabase, developmentUrl} from './server/Databases';
import {createDevServer} from './server/DevServer';
import {seedCatalogue} from './server/Seed';
import {TEST_LOGINS} from './TestLogins';

const main = async (): Promise<void> => {
  const {values} = parseArgs({options: {empty: {type: 'boolean'}}});
  const {PORT = 3000, PREVIEW_PORT = 5173} = readEnvironment();

  const isNew = await createDevelopmentDatabase();
  const {app, db, mailbox} = await createDevServer(developmentUrl());
  // A database with accounts may be a real one, and gets no test maintainer.
  if (!(await db.$count(users))) {
    await ensureUser(db, TEST_LOGINS.player, 'player');
    await ensureUser(db, TEST_LOGINS.maintainer, 'maintainer');
  }
  if (isNew) {
    await seedCatalogue(db, values.empty ? {} : sampleCatalogue());
  } else if (values.empty) {
    console.log(
      'The database exists, and keeps its data. For an empty one, give DATABASE_URL a new database name.',
    );
  }

  app.get('/dev/mailbox', FOR_ANYONE, async () => ({items: mailbox.mails}));
  const apiUrl = await app.listen({host: '127.0.0.1', port: Number(PORT)});
  await serveLivePreview(apiUrl, Number(PREVIEW_PORT)).catch((error: Error) => {
    throw error.message.includes('already in use')
      ? new Error(
          `Port ${PREVIEW_PORT} is taken. Stop what uses it, or set PREVIEW_PORT to another.`,
        )
      : error;
  });
  console.log(`API      ${apiUrl}`);
  console.log(`Preview  http://localhost:${PREVIEW_PORT}`);
  console.log(
    `Logins   ${Object.values(TEST_LOGINS).join(', ')} (their codes arrive in the preview's mailbox)`,
  );
};

main().catch((error: Error) => {
  console.error(explainFailure(error));
  process.exit(1);
});
