import times from 'lodash/times';
import {generateSongs} from '../../bench/GeneratedSongs';
import {SAMPLE_GAMES} from '../../dev/samples/SampleGames';
import {seedCatalogue} from '../../dev/server/Seed';
import {expect, test} from '../support/BrowserTest';
import {aSong, aVenue} from '../support/Records';

const song = (title, addedAt, levels, fields = {}) =>
  aSong({
    gameId: 'chunithm',
    title,
    addedAt,
    charts: levels.map((level, at) => ({
      difficulty: ['EXPERT', 'MASTER', 'ULTIMA'][at],
      level,
    })),
    ...fields,
  });

const openSongs = async ({phone, page, server}, catalogue) => {
  await seedCatalogue(server.db, {games: SAMPLE_GAMES, ...catalogue});
  // Still 9 March in UTC.
  await page.clock.setSystemTime(new Date('2026-03-10T00:30:00+09:00'));
  await phone.open();
  await phone.tab('Songs');
};

const searchBox = page =>
  page.getByRole('searchbox', {name: 'Search titles and artists'});

/** From the top down, since a recycling list keeps its views in any order. */
const shownRows = page =>
  page
    .getByTestId('song')
    .evaluateAll(cards =>
      cards
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(card => card.ariaLabel),
    );

test('acceptance 10: a catalogue of 20 MB is listed and searched offline after a restart', async ({
  phone,
  page,
  server,
}) => {
  test.slow();
  const songs = generateSongs(24_000);
  expect(JSON.stringify(songs).length).toBeGreaterThan(20e6);
  songs.push(song('ヒバナ', '2026-03-01', ['13'], {artist: 'Saved'}));
  await openSongs({phone, page, server}, {songs});
  await expect(page.getByText('24,001 songs')).toBeVisible({timeout: 180_000});

  // A second sync starts only once the first has been saved.
  await phone.set({network: 'offline'});
  await expect(
    page.getByTestId('songs').getByText('Offline – showing saved data'),
  ).toBeVisible();
  const synced = page.waitForResponse(/\/songs\?/);
  await phone.set({network: 'normal'});
  await synced;

  await phone.set({network: 'offline'});
  await phone.restart();
  await phone.tab('Songs');
  await expect(page.getByText('24,001 songs')).toBeVisible();
  await expect(
    page.getByTestId('songs').getByText('Offline – showing saved data'),
  ).toBeVisible();
  await page.getByRole('button', {name: /^ヒバナ, Saved/}).click();
  await phone.tap('Back');
  expect(await page.getByTestId('song').count()).toBeLessThan(40);

  await searchBox(page).fill('ﾋﾊﾞﾅ');
  await expect(page.getByText('24,001 songs')).toBeHidden();
  await expect(
    page.getByRole('button', {name: /^ヒバナ, Saved/}),
  ).toBeInViewport();
});

test('acceptance 11: levels 13 to 14 with New shows only those charts of new songs', async ({
  phone,
  page,
  server,
}) => {
  const songs = [
    song('Today', '2026-03-10', ['12+', '13', '14+']),
    song('Thirty days', '2026-02-08', ['10', '13+', '14']),
    song('Thirty-one days', '2026-02-07', ['13']),
    song('Out of range', '2026-03-05', ['12+', '14+', '狂☆5']),
    song('Undated', null, ['13']),
  ];
  await openSongs({phone, page, server}, {songs});
  await phone.tap('Level');
  for (const name of ['Level 13', 'Level 14']) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await phone.tap('Done');
  await page.getByRole('checkbox', {name: 'New'}).click();

  const kept = [
    'Today, CHUNITHM, New, MASTER 13',
    'Thirty days, CHUNITHM, New, MASTER 13+, ULTIMA 14',
  ];
  await expect.poll(() => shownRows(page)).toEqual(kept);
  await expect(page.getByText(/^(EXP|MAS|ULT) /)).toHaveCount(3);
  await expect(page.getByText('2 songs')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Sunday, February 8'}),
  ).toBeVisible();

  await phone.tap('Sort by');
  await page.getByRole('radio', {name: 'Highest level'}).click();
  await expect.poll(() => shownRows(page)).toEqual([kept[1], kept[0]]);
  await phone.tap('Clear filters');
  await expect(page.getByText('5 songs')).toBeVisible();
});

test('a long list scrolls to its last song', async ({phone, page, server}) => {
  const songs = times(900, at => song(`Song ${100 + at}`, null, ['9']));
  await openSongs({phone, page, server}, {songs});
  await expect(page.getByText('900 songs')).toBeVisible();
  await expect(async () => {
    await page
      .getByTestId('songs')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Song 999')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('19 charts and a 149-character title fit a small phone, and lead to the Map', async ({
  phone,
  page,
  server,
}) => {
  const title = 'Endless Night '.repeat(11).slice(0, 149);
  const charts = times(19, at => ({difficulty: 'SINGLE', level: `${at + 8}`}));
  const venues = ['piu', 'ddr'].map(gameId =>
    aVenue({name: `Hall of ${gameId}`, machines: [{gameId}]}),
  );
  await page.setViewportSize({width: 320, height: 568});
  await openSongs(
    {phone, page, server},
    {venues, songs: [aSong({gameId: 'piu', title, artist: title, charts})]},
  );
  const card = page.getByTestId('song');
  await expect(card).toBeInViewport({ratio: 1});
  await expect(card).toContainText('S 26+8');

  await card.click();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  await expect(page.getByText('SINGLE', {exact: true})).toHaveCount(19);
  await phone.tap('Play it nearby');
  await expect(page.getByText('Hall of piu')).toBeVisible();
  await expect(page.getByText('Hall of ddr')).toBeHidden();
});
