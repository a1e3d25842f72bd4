import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {createAccountBackend, signInAs} from '../support/MemoryAccounts';
import {refusal} from '../support/MemoryBackend';
import {press, renderApp, restartApp, settle, type} from '../support/RenderApp';

const THUMBNAIL = 'data:image/jpeg;base64,private';

let backend, services;
const saved = () =>
  [...services.storage.entries, ...services.cache.entries].join();
const openList = async () => {
  await press('Me', 'tab');
  await press(/My Reports/);
};
const restart = async failure => {
  backend.failure = failure;
  await restartApp(services);
  await openList();
};
/** The signal is lost as soon as this route has answered. */
const cutOffAfter = route => {
  const answer = backend.routes[route];
  backend.failure = null;
  backend.routes[route] = request => {
    backend.failure = 'offline';
    return answer(request);
  };
};

beforeEach(async () => {
  backend = createAccountBackend();
  backend.routes['GET /images/k1'] = () => ({status: 200, data: THUMBNAIL});
  backend.addReport({
    id: 'r1',
    userId: 'mika',
    body: 'A private remark',
    imageKeys: ['k1'],
  });
  backend.addReply('r1', {authorId: 'keeper', body: 'A private answer'});
  services = await renderApp({backend});
  await press('Me', 'tab');
  await press('Sign in');
  await signInAs(backend, 'mika');
});

test('reports, thumbnails and unread replies are there after a restart, whatever the network', async () => {
  await openList();
  await restart('silent');
  expect(screen.getByLabelText('Picture 1 of 1')).toHaveProp('source', {
    uri: THUMBNAIL,
  });
  await press(/A private remark/);
  expect(screen.getByText('A private answer')).toBeOnTheScreen();

  await restart(refusal(503, 'Down for now.'));
  expect(screen.getByText('Down for now.')).toBeOnTheScreen();
  expect(screen.getByText('A private remark')).toBeOnTheScreen();
});

test('what the server has confirmed shows, though the signal is lost right after', async () => {
  await openList();
  await press(/A private remark/);
  cutOffAfter('POST /reports/r1/replies');
  await type('Write a reply', 'Every weekday.');
  await press('Send reply');
  expect(screen.getByText('Every weekday.')).toBeOnTheScreen();

  cutOffAfter('DELETE /reports/r1');
  await type('Write a reply', 'A private afterthought');
  await press('Delete report');
  await press('Delete');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(saved()).not.toContain('private');

  cutOffAfter('POST /reports');
  await press('Report an error');
  await type('What is wrong?', 'It closes at 22:00 now.');
  await press('Send report');
  expect(screen.getByTestId('report-card')).toHaveTextContent(/closes at 22/);
});

test('a reply that could not be fetched is not taken as read', async () => {
  await openList();
  await press(/A private remark/);
  backend.addReply('r1', {authorId: 'keeper', body: 'And on Sundays?'});
  cutOffAfter('GET /reports');
  await restart(null);
  await press(/A private remark/);
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Updated')).toBeOnTheScreen();
});

test('sign-out removes them from the phone, and a late answer brings none back', async () => {
  await openList();
  expect(saved()).toContain(THUMBNAIL);
  backend.delayMs = 5000;
  await restart(null);
  await press('Back');
  await press('Sign out');
  await settle(10_000);
  expect(saved()).not.toContain('private');
});

test('the longest reports are saved only as far as a storage entry holds', async () => {
  times(99, () => backend.addReport({userId: 'mika', body: '閉'.repeat(2000)}));
  await openList();
  const bytes = Buffer.byteLength(services.storage.entries.get('sentReports'));
  expect(bytes).toBeGreaterThan(400_000);
  expect(bytes).toBeLessThan(500_000);
});
