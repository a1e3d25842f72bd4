import {screen} from '@testing-library/react-native';
import {createAccountBackend, signInAs} from '../support/MemoryAccounts';
import {refusal} from '../support/MemoryBackend';
import {press, renderApp, restartApp, settle} from '../support/RenderApp';

const USER = {
  id: 'a',
  authId: 'a@example.test',
  displayName: 'A',
  role: 'maintainer',
  createdAt: '2026-01-05',
};
const COUNTS = {added: 1, updated: 0, unchanged: 0, skipped: 0};
const SUMMARY = {records: COUNTS, faults: [], faultCount: 0, assumptions: []};
const JOB = {
  id: 'job',
  kind: 'games',
  fileName: 'games.csv',
  stage: 'writing',
  percent: 50,
};
const ok = data => ({status: 200, data});
const running = () => ok({...JOB, status: 'running'});
const done = () => ok({...JOB, status: 'done', summary: SUMMARY});

const startImport = async () => {
  const backend = createAccountBackend();
  backend.sessions.set('token', USER);
  Object.assign(backend.routes, {
    'POST /auth/session': () => ok({token: 'token', user: USER}),
    'POST /imports/games': ({form}) =>
      form.fields.dryRun ? done() : running(),
    'GET /imports/job': running,
  });
  const services = await renderApp({
    backend,
    filePicking: {pickSpreadsheet: async () => ({name: 'games.csv'})},
  });
  await signIn(backend);
  await press('Maintain', 'tab');
  await press('Import');
  await press('Choose a file');
  await press('Import now');
  return services;
};

const signIn = async backend => {
  await press('Me', 'tab');
  await press('Sign in');
  await signInAs(backend, 'a');
};

const expectTile = async name => {
  await press('Maintain', 'tab');
  await settle(1000);
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
};

test('an import is taken up after a restart, until the server has forgotten it', async () => {
  const services = await startImport();
  await restartApp(services);
  await expectTile('Importing');
  delete services.backend.routes['GET /imports/job'];
  await restartApp(services);
  await expectTile('Import');
});

test('an import outlasts a lapsed session, and is taken up after sign-in', async () => {
  const {backend} = await startImport();
  await press('Back');
  backend.routes['GET /imports/job'] = () => refusal(401, 'Sign in.');
  await settle(1000);
  backend.routes['GET /imports/job'] = done;
  await signIn(backend);
  await expectTile('Imported');
});
