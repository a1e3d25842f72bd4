import {seedCatalogue} from '../../dev/server/Seed';
import {expect, test} from '../support/BrowserTest';
import {aGame, aSong, aVenue} from '../support/Records';

const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const tabs = page => page.getByRole('tab', {name: 'Me', exact: true});
const arrive = (page, link) =>
  page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('applink', {detail})),
    link,
  );

test.beforeEach(({server}) =>
  seedCatalogue(server.db, {
    games: [aGame({id: 'game'})],
    venues: [aVenue({id: 'kXqVenue', name: 'Neon Basement'})],
    songs: [aSong({id: 'pZtSong', title: 'Last Train'})],
  }),
);

for (const [link, title] of [
  ['beatroam://venue/kXqVenue', 'Neon Basement'],
  ['beatroam://song/pZtSong', 'Last Train'],
  ['beatroam://venue/closedDown', 'This venue is no longer listed'],
  ['beatroam://song/__proto__', 'This song is gone'],
]) {
  test(`a first launch by ${link} shows "${title}" over the tabs`, async ({
    phone,
    page,
  }) => {
    await phone.open({link});
    await expect(heading(page, title)).toBeVisible();
    await expect(tabs(page)).toBeHidden();
    await phone.tap('Back');
    await expect(tabs(page)).toBeVisible();
  });
}

test('links to a running app stack up, and junk or a repeat adds nothing', async ({
  phone,
  page,
}) => {
  await phone.open({link: 'beatroam://%E0%A4%A'});
  await phone.tab('Me');
  await arrive(page, 'Beatroam://venue/kXqVenue/?utm_source=chat');
  await expect(heading(page, 'Neon Basement')).toBeVisible();

  for (const link of [
    'beatroam://venue/kXqVenue',
    '',
    'beatroam://venue/',
    'beatroam://venue/../../me',
    'beatroam://VenueEditor/kXqVenue',
    'https://example.org/beatroam://venue/other',
    `beatroam://song/${'x'.repeat(100_000)}`,
    'beatroam://song/pZtSong',
  ]) {
    await arrive(page, link);
  }
  await expect(heading(page, 'Last Train')).toBeVisible();
  await phone.tap('Back');
  await expect(heading(page, 'Neon Basement')).toBeVisible();
  await phone.tap('Back');
  await expect(heading(page, 'Me')).toBeVisible();
});
