import {seedCatalogue} from '../../dev/server/Seed';
import {completeSignIn} from '../support/BrowserSignIn';
import {expect, test} from '../support/BrowserTest';
import {countRows} from '../support/DatabaseDump';
import {aGame, aVenue} from '../support/Records';
import {aPicture, postReport} from '../support/Reports';
import {signIn} from '../support/SignIn';

const EMAIL = 'mika@example.test';
const TEXT = 'It closes at 22:00 now.\n閉店は22時です🎵';
const game = aGame();
const venue = aVenue({name: 'Game Orbit', machines: [{gameId: game.id}]});

const textBox = page => page.getByRole('textbox', {name: 'What is wrong?'});
const button = (page, name) => page.getByRole('button', {name});

const writeVenueReport = async ({page, tap}, colours = []) => {
  await page.getByTestId('venue-row').click();
  await tap('Report error');
  await textBox(page).fill(TEXT);
  if (colours.length) {
    const files = colours.map(async colour => ({
      name: `${colour}.png`,
      mimeType: 'image/png',
      buffer: await aPicture(2400, 1200, colour).png().toBuffer(),
    }));
    const chooser = page.waitForEvent('filechooser');
    await tap('Add pictures');
    await (await chooser).setFiles(await Promise.all(files));
    await expect(button(page, /Remove picture/)).toHaveCount(colours.length);
  }
};

const drawnWidths = within =>
  within
    .locator('img')
    .evaluateAll(images => images.map(image => image.naturalWidth));

test.beforeEach(({server}) =>
  seedCatalogue(server.db, {games: [game], venues: [venue]}),
);

test('acceptance 5: a report with two pictures is listed as open, with both thumbnails', async ({
  phone,
  server,
}) => {
  const {page} = phone;
  await phone.open({token: (await signIn(server, EMAIL)).token});
  await writeVenueReport(phone, ['teal', 'orange']);
  await phone.tap('Send report');

  await expect(page.getByRole('heading', {name: 'My Reports'})).toBeVisible();
  const card = page.getByTestId('report-card');
  await expect(card.getByText('Open', {exact: true})).toBeVisible();
  await expect(card).toContainText('Game Orbit');
  await expect.poll(() => drawnWidths(card)).toEqual([240, 240]);
  await expect(page.getByRole('heading', {name: 'Drafts'})).toBeHidden();

  await card.click();
  await phone.tap('Picture 2 of 2');
  await expect
    .poll(() => drawnWidths(page.getByRole('dialog')))
    .toEqual([1600]);
  await phone.tap('Close');

  await phone.tap('Delete report');
  await phone.tap('Delete');
  await expect(page.getByText('No reports yet')).toBeVisible();
  expect(await countRows(server.db, 'report_images')).toBe(0);
});

test('acceptance 6: a guest’s draft is intact after sign-in', async ({
  phone,
  server,
}) => {
  const {page} = phone;
  await phone.open();
  await writeVenueReport(phone, ['teal']);
  await phone.tap('Sign in to send');
  await completeSignIn(phone, server, EMAIL);

  await expect(textBox(page)).toHaveValue(TEXT);
  await expect(button(page, 'Change link: Game Orbit')).toBeVisible();
  await expect(button(page, 'Remove picture 1')).toBeVisible();
  await phone.tap('Send report');
  await expect(page.getByTestId('report-card')).toContainText(TEXT);
});

test('a report whose answer timed out, sent again after a restart, is stored once', async ({
  phone,
  server,
}) => {
  const {page} = phone;
  await page.clock.install();
  await phone.open({token: (await signIn(server, EMAIL)).token});
  await writeVenueReport(phone);
  await phone.set({network: 'no answer'});
  const stored = page.waitForResponse('**/api/reports');
  await phone.tap('Send report');
  await (await stored).finished();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('took too long')).toBeVisible();

  await phone.set({network: 'normal'});
  await phone.restart();
  await phone.tab('Me');
  await button(page, /It closes at 22:00/).click();
  await phone.tap('Send report');
  await expect(page.getByTestId('report-card')).toHaveCount(1);
  expect(await countRows(server.db, 'reports')).toBe(1);
});

test('a maintainer’s reply marks the report until it is read, and can be answered', async ({
  phone,
  server,
}) => {
  const {page} = phone;
  const mika = await signIn(server, EMAIL);
  const keeper = await signIn(server, 'keeper@example.test', 'maintainer');
  const {id} = (await postReport(server, mika)).json();
  await server.call('POST', `/reports/${id}/replies`, {
    ...keeper,
    body: {body: 'On which days?'},
  });

  await phone.open({token: mika.token});
  await phone.tab('Me');
  await button(page, /My Reports.*1 updated/).click();
  const card = page.getByTestId('report-card');
  await card.getByText('Updated').click();
  await expect(page.getByText('On which days?')).toBeVisible();
  await page.getByLabel('Write a reply').fill('Every weekday.');
  await phone.tap('Send reply');
  await expect(page.getByLabel('Write a reply')).toHaveValue('');
  await expect(page.getByText('Every weekday.')).toBeVisible();

  await phone.tap('Back');
  await expect(card).toContainText('2 replies');
  await expect(card).not.toContainText('Updated');
});
