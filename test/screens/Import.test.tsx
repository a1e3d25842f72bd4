import {screen} from '@testing-library/react-native';
import {createMemoryBackend} from '../support/MemoryBackend';
import {press, renderApp, settle} from '../support/RenderApp';

const COUNTS = {added: 1, updated: 0, unchanged: 0, skipped: 0};
const SUMMARY = {records: COUNTS, faults: [], faultCount: 0, assumptions: []};
const JOB = {
  id: 'job',
  kind: 'games',
  fileName: 'games.csv',
  stage: 'writing',
  percent: 50,
};
const running = () => ({status: 200, data: {...JOB, status: 'running'}});

test('an import is taken up after a restart, until the server has forgotten it', async () => {
  const user = {
    id: 'a',
    authId: 'a@example.test',
    displayName: 'A',
    role: 'maintainer',
    createdAt: '2026-01-05',
  };
  const backend = createMemoryBackend({
    routes: {
      'GET /me': () => ({status: 200, data: user}),
      'POST /imports/games': ({form}) =>
        form.fields.dryRun
          ? {
              status: 202,
              data: {...JOB, dryRun: true, status: 'done', summary: SUMMARY},
            }
          : running(),
      'GET /imports/job': running,
    },
  });
  const services = await renderApp({
    backend,
    token: {read: async () => 'token'},
    filePicking: {pickSpreadsheet: async () => ({name: 'games.csv'})},
  });
  const restart = async () => {
    screen.unmount();
    jest.clearAllTimers();
    await renderApp(services);
    await press('Maintain', 'tab');
    await settle(1000);
  };
  await press('Maintain', 'tab');
  await press('Import');
  await press('Choose a file');
  await press('Import now');

  await restart();
  expect(screen.getByRole('button', {name: 'Importing'})).toBeOnTheScreen();
  delete backend.routes['GET /imports/job'];
  await restart();
  expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
});
