import {screen} from '@testing-library/react-native';
import {createAccountBackend, signInAs} from '../support/MemoryAccounts';
import {refusal} from '../support/MemoryBackend';
import {aGame, aSong, aVenue} from '../support/Records';
import {press, renderApp, restartApp, settle, type} from '../support/RenderApp';

const TEXT = 'It closes at 22:00 now.';
const game = aGame();
const orbit = aVenue({name: 'Game Orbit', machines: [{gameId: game.id}]});
const tempo = aVenue({name: 'Club Tempo'});
const song = aSong({gameId: game.id, title: 'ヒバナ'});
const picture = (name, size = 1000) => ({
  uri: `file:///${name}`,
  name,
  type: 'image/jpeg',
  size,
});

let backend, services;
const body = () => screen.getByLabelText('What is wrong?');
const write = text => type('What is wrong?', text);
const openFromMe = async () => {
  await press('Me', 'tab');
  await press('Report an error');
};
const openFromVenue = async ({id}) => {
  services.links.initial = async () => `beatroam://venue/${id}`;
  await restartApp(services);
  await press('Report error');
};
const attach = async (...images) => {
  services.imagePicking.pick.mockResolvedValueOnce({status: 'picked', images});
  await press('Add pictures');
};
const signInToSend = async name => {
  await press('Sign in to send');
  await signInAs(backend, name);
};
const writeAsMika = async () => {
  await openFromMe();
  await write(TEXT);
  await signInToSend('mika');
};

beforeEach(async () => {
  backend = createAccountBackend({
    games: [game],
    venues: [orbit, tempo],
    songs: [song],
  });
  services = await renderApp({backend});
});

test('each report keeps its own draft over restarts, until it is discarded', async () => {
  await openFromVenue(orbit);
  await write(TEXT);
  await openFromVenue(tempo);
  expect(body()).toHaveDisplayValue('');
  await write('Moved next door.');

  await openFromVenue(orbit);
  expect(body()).toHaveDisplayValue(TEXT);
  await press('New report');
  await write('A second thought.');
  await press('Back');
  await press('Back');
  await press('Me', 'tab');
  await press(/Moved next door/);
  await press('Discard draft');
  await press('Discard');
  expect(screen.queryByText('Moved next door.')).toBeNull();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText('A second thought.')).toBeOnTheScreen();
});

test('a send that fails keeps the draft and its key, and a change takes a new key', async () => {
  await writeAsMika();
  for (const [failure, words] of [
    ['offline', /No connection/],
    [{status: 200, data: '<html>Sign in to Wi-Fi</html>'}, /No connection/],
    ['silent', /took too long/],
    [refusal(429, 'Slow down.'), 'Slow down.'],
  ]) {
    backend.failure = failure;
    await press('Send report');
    await settle(15_000);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(body()).toHaveDisplayValue(TEXT);
    await press('Venue', 'radio');
    await attach();
  }
  backend.failure = null;
  await write(`${TEXT} Daily.`);
  await press('Send report');

  const keys = backend.requests.flatMap(
    ({headers}) => headers['Idempotency-Key'] ?? [],
  );
  expect(keys.map(key => key === keys[0])).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
  expect(screen.getByRole('heading', {name: 'My Reports'})).toBeOnTheScreen();
  expect(services.storage.entries.get('drafts')).not.toContain(TEXT);
});

test('a 401 leads to sign-in, and back to the draft', async () => {
  await writeAsMika();
  backend.sessions.clear();
  await press('Send report');
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  await signInAs(backend, 'mika');
  expect(body()).toHaveDisplayValue(TEXT);
  expect(screen.queryByText('Sign in to continue.')).toBeNull();

  backend.sessions.clear();
  await press('Send report');
  await signInAs(backend, 'ren');
  expect(body()).toHaveDisplayValue('');
});

test('a lapsed account’s draft waits for it, unseen by a guest or another account', async () => {
  await writeAsMika();
  backend.sessions.clear();
  await restartApp(services);
  await press('Me', 'tab');
  expect(screen.queryByText(TEXT)).toBeNull();
  await press('Report an error');
  expect(body()).toHaveDisplayValue('');

  await write('Written by a friend.');
  await signInToSend('ren');
  await press('Send report');
  await press('Back');
  expect(screen.queryByText(TEXT)).toBeNull();
  await press('Sign out');

  await press('Sign in');
  await signInAs(backend, 'mika');
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('a report cannot leave without the pictures that are still being resized', async () => {
  await writeAsMika();
  services.imagePicking.pick.mockReturnValueOnce(new Promise(() => {}));
  await press('Add pictures');
  expect(screen.getByRole('button', {name: 'Send report'})).toBeDisabled();
});

test('a picture that is too large or was purged is told, and the rest is sent', async () => {
  await writeAsMika();
  await attach(picture('a'), picture('huge', 6e6), picture('b'), picture('c'));
  expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
  await attach(picture('d'));
  expect(services.imagePicking.pick).toHaveBeenLastCalledWith({
    limit: 1,
    longEdge: 1600,
  });
  expect(screen.queryByLabelText('Add pictures')).toBeNull();
  await press('Remove picture 4');

  const purged = ['a'];
  services.imagePicking.exists = async ({name}) => !purged.includes(name);
  await restartApp(services);
  await openFromMe();
  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();

  purged.push('b');
  await press('Send report');
  expect(backend.filed).toEqual([]);
  await press('Send report');
  expect(backend.filed).toEqual([
    {category: 'venue', body: TEXT, images: [picture('c')]},
  ]);
});

test('a link is chosen, follows the category, and can be removed', async () => {
  await writeAsMika();
  await press('Song', 'radio');
  await press('Choose a song');
  await type('Search songs', 'hibana');
  await settle();
  await press(/ヒバナ/);
  await press('Remove link');
  await press('Machine', 'radio');
  await press('Choose a machine');
  await type('Search for its venue', 'orbit');
  await settle();
  await settle();
  await press(/Game Orbit/);
  await press(/CHUNITHM/);
  await press('Venue', 'radio');
  expect(screen.getByLabelText('Change link: Game Orbit')).toBeOnTheScreen();
  await press('Machine', 'radio');

  await write('Too short');
  await press('Send report');
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  await write(TEXT);
  expect(screen.queryByText('Use at least 10 characters.')).toBeNull();
  await press('Send report');
  expect(backend.filed).toMatchObject([
    {category: 'machine', targetId: orbit.machines[0].id},
  ]);
});

test('denied photo access turns picking off, and says so', async () => {
  services.photoLibrary.isDenied = async () => true;
  await openFromMe();
  expect(screen.getByText(/Allow photo access in Settings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add pictures'})).toBeDisabled();
});
