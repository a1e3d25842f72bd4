import times from 'lodash/times';
import {seedCatalogue} from '../../dev/server/Seed';
import {reports} from '../../server/src/features/reports/ReportTables';
import {openMaintain, published} from '../support/BrowserMaintain';
import {expect, test} from '../support/BrowserTest';
import {aGame, aVenue} from '../support/Records';
import {postReport} from '../support/Reports';
import {signIn} from '../support/SignIn';

test('acceptance 7: a maintainer fixes a report and replies, and its author sees both', async ({
  server,
  phone,
  page,
  secondPhone,
}) => {
  const game = aGame();
  const venue = aVenue({machines: [{gameId: game.id, count: 2}]});
  await seedCatalogue(server.db, {games: [game], venues: [venue]});
  const player = await signIn(server, 'author@example.test');
  await postReport(server, player, {
    category: 'machine',
    targetId: venue.machines[0].id,
    body: 'There are three cabinets now.',
  });
  await postReport(server, player, {body: 'A later report, about nothing.'});

  const hands = await openMaintain(server, phone);
  const queued = page.getByTestId('queued');
  await expect(queued).toHaveText([/three cabinets/, /A later report/]);
  await queued.first().getByRole('button', {name: 'Start review'}).dblclick();
  await expect(page.getByRole('radio', {name: 'Open 1'})).toBeVisible();
  await hands.choose('In review 1');
  await phone.tap(/three cabinets/);

  await phone.tap('Edit machine');
  await phone.tap('One more');
  await hands.saveTo('Report');
  expect((await published(server, 'venues'))[0].machines[0].count).toBe(3);
  await phone.tap('Mark fixed');
  await expect(page.getByText('The data has been corrected.')).toBeVisible();
  await hands.fill({'Write a reply': 'Thanks, it says three now.'});
  await phone.tap('Send reply');
  await expect(hands.field('Write a reply')).toHaveValue('');
  await phone.tap('Back');
  await expect(page.getByRole('radio', {name: 'Fixed 1'})).toBeVisible();
  await phone.tap('History');
  await phone.tap(/Edited.*CHUNITHM · Count/);
  await expect(page.getByTestId('change')).toHaveText([
    'CHUNITHM · CountBefore×2After×3',
  ]);

  const theirs = secondPhone.page;
  await secondPhone.open({token: player.token});
  await secondPhone.tab('Me');
  await expect(theirs.getByText('author@example.test')).toBeVisible();
  await expect(theirs.getByRole('tab', {name: 'Maintain'})).toHaveCount(0);
  await secondPhone.tap(/My Reports/);
  await secondPhone.tap(/Fixed.*three cabinets/);
  await expect(theirs.getByText('Thanks, it says three now.')).toBeVisible();
});

test('the queue goes on past its first page', async ({server, phone, page}) => {
  const {user} = await signIn(server, 'author@example.test');
  await server.db.insert(reports).values(
    times(102, index => ({
      id: `r${index}`,
      userId: user.id,
      category: 'other',
      body: `Report no. ${index + 1}.`,
    })),
  );
  await openMaintain(server, phone);
  const list = page.getByTestId('cards');
  const last = page.getByTestId('queued').filter({hasText: 'no. 102.'});
  await expect(page.getByRole('radio', {name: 'Open 102'})).toBeVisible();
  await expect(async () => {
    await list.evaluate(view => (view.scrollTop = view.scrollHeight));
    await expect(last).toBeInViewport({timeout: 1000});
  }).toPass();
  await last.getByRole('button', {name: 'Start review'}).click();
  await expect(last).toBeHidden();
  await expect(page.getByText('Report no. 101.')).toBeInViewport();
});
