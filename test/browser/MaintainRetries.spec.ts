import {seedCatalogue} from '../../dev/server/Seed';
import {editCatalogue} from '../../server/src/features/catalogue/CatalogueWriter';
import {openMaintain, published} from '../support/BrowserMaintain';
import {completeSignIn} from '../support/BrowserSignIn';
import {expect, test} from '../support/BrowserTest';
import {aGame, aSong} from '../support/Records';

test.use({reducedMotion: 'reduce'});

test('a save or delete whose answer was lost is done once, with what was typed since', async ({
  server,
  phone,
  page,
}) => {
  await seedCatalogue(server.db, {games: [aGame()]});
  const hands = await openMaintain(server, phone);
  let losing = false;
  await page.route(/api\/songs/, async route => {
    if (losing && route.request().method() !== 'GET') {
      await route.fetch();
      return route.abort();
    }
    return route.continue();
  });
  const loseAnswerTo = async action => {
    losing = true;
    await action();
    await expect(page.getByText('No connection.').last()).toBeVisible();
    losing = false;
  };

  await phone.tap('Songs 0');
  await page.getByRole('button', {name: 'Add a song'}).first().click();
  await hands.fill({Title: 'Link', 'Level of BASIC': '3'});
  await loseAnswerTo(() => phone.tap('Save'));
  await hands.fill({Artist: 'Mira'});
  await hands.saveTo('Songs');
  expect(await published(server, 'songs')).toMatchObject([{artist: 'Mira'}]);

  await phone.tap(/Link, Mira/);
  await phone.tap('Add a chart');
  await hands.choose('MASTER');
  await hands.fill({'Level of MASTER': '13'});
  await loseAnswerTo(() => phone.tap('Save'));
  await hands.saveTo('Songs');
  expect(await published(server, 'songs')).toMatchObject([
    {charts: [{level: '3'}, {level: '13'}]},
  ]);

  await phone.tap(/Link, Mira/);
  await phone.tap('Delete');
  await loseAnswerTo(() => hands.confirm('Delete'));
  await hands.confirm('Delete');
  await expect(hands.heading('Nothing here yet')).toBeVisible();
  const {items} = await hands.send('GET', '/history');
  expect(items.map(entry => entry.action).join()).toBe(
    'delete,edit,edit,create,import',
  );
});

test('an untouched form takes new values, and a typed one outlives its session', async ({
  server,
  phone,
}) => {
  await seedCatalogue(server.db, {games: [aGame()]});
  const [game] = await published(server, 'games');
  const hands = await openMaintain(server, phone);
  await phone.tap('Games 1');
  await phone.tap(/CHUNITHM/);
  await phone.set({network: 'offline'});
  await hands.send('PUT', `/games/${game.id}`, {...game, color: '#123456'});
  await phone.set({network: 'normal'});
  await expect(hands.field('Colour')).toHaveValue('#123456');

  await hands.fill({Name: 'CHUNITHM SUN'});
  await hands.send('DELETE', '/auth/session');
  await phone.tap('Save');
  await completeSignIn(phone, server, hands.user.authId);
  await hands.saveTo('Games');
  expect(await published(server, 'games')).toMatchObject([
    {name: 'CHUNITHM SUN', color: '#123456'},
  ]);
});

test('an undo that takes long is waited for', async ({server, phone, page}) => {
  const game = aGame();
  const songs = [aSong({gameId: game.id}), aSong({gameId: game.id})];
  await seedCatalogue(server.db, {games: [game], songs});
  const hands = await openMaintain(server, phone);
  await phone.tap('History');
  await phone.tap(/Added 2/);
  await phone.tap('Undo import');
  await editCatalogue(server.db, () =>
    Promise.all([
      page.waitForResponse(answer => answer.status() === 202),
      hands.confirm('Undo import'),
    ]),
  );
  await expect(
    page.getByRole('button', {name: /Undone.*Deleted 2/}),
  ).toBeVisible();
});
