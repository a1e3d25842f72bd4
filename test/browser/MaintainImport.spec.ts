import {seedCatalogue} from '../../dev/server/Seed';
import {openMaintain, published} from '../support/BrowserMaintain';
import {expect, test} from '../support/BrowserTest';
import {aGame} from '../support/Records';

const SONGS = Buffer.from(
  `game,title,difficulty,level
CHUNITHM,Café,EXPERT,10
CHUNITHM,Café,MASTER,13+
No Such Game,Stray,MASTER,12
CHUNITHM,Second,MASTER,14`,
  'latin1',
);

test('a file is checked, imported through a lost connection and a restart, and undone', async ({
  server,
  phone,
  page,
}) => {
  await seedCatalogue(server.db, {games: [aGame()]});
  const titles = async () =>
    (await published(server, 'songs')).map(song => song.title).sort();
  const hands = await openMaintain(server, phone);
  await phone.tap('Import');
  await hands.choose('Songs');
  const chooser = page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'new-songs.csv',
    mimeType: 'text/csv',
    buffer: SONGS,
  });

  await expect(page.getByText(/The file is not UTF-8 text/i)).toBeVisible();
  await phone.tap(/Text encoding/);
  await hands.choose('Windows-1252');
  await expect(page.getByTestId('added')).toHaveText(/Added\s*2\s*3/);
  await expect(page.getByTestId('fault')).toHaveText(/Line 4.*no game of this/);
  await expect(page.getByRole('button', {name: 'Import now'})).toBeDisabled();
  await page.getByRole('switch', {name: 'Skip rows with faults'}).click();
  expect(await titles()).toEqual([]);

  const polls = /imports\/(?!songs)/;
  await page.route(polls, route => route.abort());
  await phone.tap('Import now');
  await expect(page.getByText('The server carries on')).toBeVisible();
  await phone.tap('Back');
  await expect(page.getByRole('button', {name: 'Importing'})).toBeVisible();
  await phone.restart();
  await phone.tab('Maintain');
  await phone.tap('Importing');
  await expect(page.getByText('new-songs.csv')).toBeVisible();
  await page.unroute(polls);
  await expect(page.getByTestId('added')).toHaveText(/Added\s*2\s*3/);
  await phone.tap('Done');
  expect(await titles()).toEqual(['Café', 'Second']);

  await phone.tap('Songs 2');
  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByRole('button', {name: /Second/})).toBeHidden();
  await phone.tap(/Café/);
  await hands.fill({Artist: 'Edited since'});
  await hands.saveTo('Songs');
  await phone.tap('Back');
  await phone.tap('History');
  await phone.tap(/new-songs.csv/);
  await phone.tap('Undo import');
  await hands.confirm('Undo import');
  await expect(page.getByRole('button', {name: /Undone/})).toBeVisible();
  expect(await titles()).toEqual(['Café']);
  await phone.tap('Back');
  await expect(page.getByRole('button', {name: 'Songs 1'})).toBeVisible();
});
