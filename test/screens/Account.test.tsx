import {fireEvent, screen} from '@testing-library/react-native';
import {createAccountBackend, signInAs} from '../support/MemoryAccounts';
import {refusal} from '../support/MemoryBackend';
import {aVenue} from '../support/Records';
import {press, renderApp, restartApp, settle, type} from '../support/RenderApp';

const EMAIL = 'mika@example.test';
const orbit = aVenue({name: 'Game Orbit'});

let backend, services;
const saved = () => [...services.storage.entries.values()].join();
const restart = async (link = null) => {
  await restartApp({
    ...services,
    links: {...services.links, initial: async () => link},
  });
};
const openVenue = () => restart(`beatroam://venue/${orbit.id}`);

beforeEach(async () => {
  backend = createAccountBackend({venues: [orbit]});
  services = await renderApp({backend});
  await press('Me', 'tab');
  await press('Sign in');
});

test('a wrong code is told, a new one can be had after a wait, and any spacing works', async () => {
  await type('E-mail address', ' Mika@Example.test');
  await press('Send code');
  await type('Code', '0000 0000');
  expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /New code in \d+ s/}),
  ).toBeDisabled();

  jest.setSystemTime(Date.now() + 30_000);
  await settle(1000);
  await press('Send a new code');
  const wide = [...backend.codes.get(EMAIL)].map(
    digit => '０１２３４５６７８９'[digit],
  );
  await type('Code', wide.join(' '));
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();

  const token = await services.token.read();
  expect([...backend.sessions.keys()]).toEqual([token]);
  expect(saved()).not.toContain(token);
});

test('a new role is learnt at start, and remembered while the server is silent', async () => {
  await signInAs(backend, 'mika');
  expect(screen.queryByRole('tab', {name: /Maintain/})).toBeNull();
  backend.sessions.forEach(user => Object.assign(user, {role: 'maintainer'}));
  await restart();
  backend.failure = 'silent';
  await restart();
  expect(screen.getByRole('tab', {name: /Maintain/})).toBeOnTheScreen();
});

test('a lapsed token leaves the Map alone', async () => {
  await signInAs(backend, 'mika');
  backend.sessions.clear();
  await restart();
  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
  expect(screen.queryByText(/Sign in/)).toBeNull();
  expect(await services.token.read()).toBeNull();
});

test('a favourite shows at once, ends as last tapped, and rolls back on failure', async () => {
  await signInAs(backend, 'mika');
  await openVenue();
  backend.delayMs = 2000;
  await press('Add to favourites');
  await press('Remove from favourites');
  await settle(2000);
  expect(backend.favourites.size).toBe(1);
  expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
  await settle(2000);
  expect(backend.favourites.size).toBe(0);

  backend.failure = 'offline';
  await press('Add to favourites');
  await settle(2000);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  await press('Add to favourites');
  await openVenue();
  expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
});

test('signing out waits for no answer, and a late one leaves nothing for the next person', async () => {
  backend.favourites.set('earlier', {userId: 'mika', venueId: orbit.id});
  await signInAs(backend, 'mika');
  await press('Report an error');
  await type('What is wrong?', 'A private remark');
  const traces = ['mika', 'private remark', orbit.id];
  expect(traces.filter(trace => saved().includes(trace))).toEqual(traces);

  backend.delayMs = 5000;
  await restart();
  await press('Me', 'tab');
  await press('Sign out');
  expect(screen.getByText(/unsent draft is removed/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Sign out'));
  await settle();
  expect(await services.token.read()).toBeNull();

  await settle(5000);
  expect(screen.getByText('Playing as a guest')).toBeOnTheScreen();
  expect(traces.filter(trace => saved().includes(trace))).toEqual([]);
});

test('a deletion whose answer was lost still clears the phone, and asks for no sign-in', async () => {
  await signInAs(backend, 'mika');
  await press('Report an error');
  await type('What is wrong?', 'A private remark');
  await press('Back');
  await press('Delete account');
  for (const failure of ['silent', refusal(401, 'Sign in to continue.')]) {
    backend.failure = failure;
    fireEvent.press(screen.getByLabelText('Delete account'));
    await settle(15_000);
  }
  expect(screen.getByText(/Sign in to keep favourite/)).toBeOnTheScreen();
  expect(saved()).not.toMatch(/mika|private remark/);
});
