import {fireEvent, screen} from '@testing-library/react-native';
import {createMemoryBackend} from '../support/MemoryBackend';
import {aGame, aSong} from '../support/Records';
import {press, renderApp, settle} from '../support/RenderApp';

const game = aGame({ratingFormula: 'chunithm'});
const SONGS = [
  ['Known', {level: '13+', constant: 13.7}],
  ['Unlisted', {level: '14'}],
  ['Third', {level: '9'}],
].map(([title, chart]) => aSong({gameId: game.id, title, charts: [chart]}));

const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(500);
};
const see = text => expect(screen.getByText(text)).toBeOnTheScreen();

const openTools = async services => {
  const started = await renderApp(services);
  await press('Tools', 'tab');
  return started;
};
const restartOffline = services => {
  screen.unmount();
  services.backend.failure = 'offline';
  return openTools(services);
};
const skipMinutes = minutes =>
  jest.setSystemTime(Date.now() + minutes * 60_000);

test('the calculator needs no catalogue, and keeps what was typed for each game', async () => {
  const services = await openTools();
  await press(/Rating calculator/);
  await type('Constant', '17');
  see('Enter 1.0 to 15.0, in steps of 0.1.');
  await type('Constant', '13,7');
  await type('Achievement', '99.5%');
  await press('AP', 'radio');
  see('AP needs 100% or more.');
  await type('Achievement', '100.2');
  await type('Target rating', '309');
  expect(screen.getByTestId('needed')).toHaveTextContent('100.5%');

  await press('Game: maimai DX');
  await press('WACCA Reverse', 'radio');
  await type('Constant', '10');
  await type('Score', '750,000');
  see('Estimate');

  await restartOffline(services);
  await press(/≈8.000/);
  await press('Game: WACCA Reverse');
  await press('maimai DX', 'radio');
  expect(screen.getByTestId('rating')).toHaveTextContent('297');
  see('Rank SSS');
});

test('a chart fills in its constant, and never its level in place of one', async () => {
  await renderApp({
    backend: createMemoryBackend({games: [game], songs: SONGS}),
  });
  await press('Songs', 'tab');
  await settle();
  await press(/^Known/);
  await press(/MASTER/);
  see('Known · MASTER 13+');
  expect(screen.getByLabelText('Constant')).toHaveDisplayValue('13.7');

  await press('Back');
  await press('Back');
  await press(/^Unlisted/);
  await press(/MASTER/);
  see(/constant is not known/);
  expect(screen.getByLabelText('Constant')).toHaveDisplayValue('');
});

test('the timer is right after a restart, and rings on another screen', async () => {
  const services = await openTools();
  const {alarm} = services.vibration;
  await press(/Queue timer/);
  await press('Start');
  skipMinutes(5);
  await restartOffline(services);
  see(/^(7:00|6:5\d)$/);
  expect(alarm).not.toHaveBeenCalled();

  await press('Me', 'tab');
  skipMinutes(7);
  await settle(500);
  see('A credit has ended. 1 player ahead.');
  skipMinutes(12);
  await settle(1500);
  see('It’s your turn!');
  expect(alarm).toHaveBeenCalledTimes(2);

  await press('Tools', 'tab');
  await press(/Queue timer/);
  await press('My credit');
  skipMinutes(24 * 60);
  await restartOffline(services);
  await settle(500);
  see('Time’s up');
  expect(alarm).toHaveBeenCalledTimes(2);
});

test('the counter starts in the currency of the phone, and then keeps its own', async () => {
  const using = (...codes) => ({
    preferredTags: () => ['en'],
    currencies: () => codes,
  });
  const services = await openTools({language: using('XPF', 'TWD', 'JPY')});
  await press(/Credit counter/);
  await type('Price', '30');
  await restartOffline({...services, language: using('KRW')});
  await press(/Credit counter/);
  see('NT$30');
});

test('credits keep their price and currency through changes and a restart', async () => {
  const services = await openTools();
  await press(/Credit counter/);
  await press('Add credit');
  await type('Price', '1,000');
  await press('Add credit');
  await press('Currency: JPY');
  await press('USD', 'radio');
  await press('Add credit');
  see(/^Enter 0.00 to/);
  await type('Price', '1.15');
  for (const name of ['Add credit', 'Add credit', 'Add credit', /^Undo/]) {
    await press(name);
  }

  await restartOffline(services);
  see('¥1,100 + $2.30');
  await press(/4 credits/);
  await press('Reset');
  await press('Reset counter');
  see('$0');
  see('$1.15');

  await press('Currency: USD');
  await type('Search', 'kwd');
  await press('KWD', 'radio');
  await type('Price', '1.125');
  await press('Add credit');
  await press('Add credit');
  see('2 × KWD 1.125');
  await settle(500);
  expect(screen.getAllByText('KWD 2.250')).toHaveLength(2);
});

test('the picker repeats no song across a restart, and follows the filters', async () => {
  const picks = () =>
    SONGS.map(song => song.title).filter(title => screen.queryByText(title));
  const services = await openTools({
    backend: createMemoryBackend({games: [game], songs: SONGS}),
  });
  await press(/Random song/);
  await press('Draw 1');
  await settle(1000);
  const first = picks();
  expect(first).toHaveLength(1);

  await restartOffline(services);
  await press(/Random song/);
  await press('Increase: Songs at once');
  expect(picks()).toEqual(first);
  await press('Draw 2');
  await settle(1000);
  expect(new Set([...first, ...picks()]).size).toBe(3);

  await press('New', 'checkbox');
  see('Nothing to draw from');
  expect(screen.getByRole('button', {name: 'Draw 2'})).toBeDisabled();
});
