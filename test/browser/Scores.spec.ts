import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import sharp from 'sharp';
import {seedCatalogue} from '../../dev/server/Seed';
import {expect, test} from '../support/BrowserTest';
import {aGame} from '../support/Records';

const GAMES = [
  aGame({name: 'CHUNITHM', portalUrl: 'https://chunithm.example/'}),
  aGame({name: 'jubeat', portalUrl: 'https://jubeat.example/play/'}),
];

// From the sample site's style sheet.
const MASTHEAD = [0x00, 0x69, 0x5f];
const GROUND = [0xd9, 0xf4, 0xf0];

/** The distinct colours in a part of a picture. */
const coloursIn = async (picture, box) => {
  const [left, top, width, height] = [box.x, box.y, box.width, box.height].map(
    Math.round,
  );
  const bytes = await sharp(picture)
    .extract({left, top, width, height})
    .removeAlpha()
    .raw()
    .toBuffer();
  return uniqBy(chunk([...bytes], 3), String);
};

test.beforeEach(async ({server, phone, page}) => {
  await seedCatalogue(server.db, {games: GAMES});
  await phone.open();
  await phone.tab('Scores');
  await page.getByRole('button', {name: 'CHUNITHM chunithm.example'}).click();
  await expect(page.getByText('Your play data')).toBeVisible();
});

test('acceptance 8: a screenshot holds the portal page and not the button', async ({
  phone,
  page,
}) => {
  const button = page.getByRole('button', {name: 'Save a screenshot'});
  const buttonBox = await button.boundingBox();
  const mastheadBox = await page.getByText('PLAYERS.NET').boundingBox();
  expect(await coloursIn(await page.screenshot(), buttonBox)).not.toEqual([
    GROUND,
  ]);

  await button.click();
  await expect(page.getByText('Screenshot saved to your photos')).toBeVisible();
  const {savedPhotos} = await phone.state();
  expect(savedPhotos).toHaveLength(1);
  const picture = Buffer.from(savedPhotos[0].split(',')[1], 'base64');
  expect(await coloursIn(picture, buttonBox)).toEqual([GROUND]);
  expect(await coloursIn(picture, mastheadBox)).toEqual(
    expect.arrayContaining([MASTHEAD, [255, 255, 255]]),
  );
});

test('a sign-in lasts while the browser is open, and no longer', async ({
  phone,
  page,
}) => {
  const address = page.getByRole('button', {name: /^Switch portal/});
  const follow = name => page.getByRole('link', {name}).click();
  const signIn = async () => {
    await follow('Sign in with Arcade Pass');
    await expect(address).toContainText('id.arcade-pass.example');
    await page.getByLabel('Player name').fill('MIKA');
    await phone.tap('Continue');
    await expect(page.getByText('Recent plays')).toBeVisible();
  };
  const expectSignedOut = async () => {
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('portalCookie')))
      .toBeNull();
    await phone.tab('Scores');
    await page.getByRole('button', {name: 'jubeat jubeat.example'}).click();
    await expect(page.getByText('Your play data')).toBeVisible();
  };

  await signIn();
  await follow('Help (pop-up)');
  await expect(address).toContainText('help.arcade-pass.example');
  await phone.tap('Previous page');
  await expect(address).toContainText('chunithm.example');
  await phone.tab('Tools');
  await phone.tab('Scores');
  await address.click();
  await page.getByRole('radio', {name: 'jubeat'}).click();
  await expect(address).toContainText('jubeat.example');
  await expect(page.getByText('MIKA')).toBeVisible();

  await phone.set({network: 'offline'});
  await phone.tap('Reload');
  await expect(page.getByText('Webpage not available')).toBeVisible();
  await phone.set({network: 'normal'});
  await phone.tap('Portal home');
  await expect(page.getByText('MIKA')).toBeVisible();

  await phone.tap('Close and sign out');
  await expectSignedOut();
  await signIn();
  await phone.restart();
  await expectSignedOut();
});
