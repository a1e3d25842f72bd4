import AxeBuilder from '@axe-core/playwright';
import range from 'lodash/range';
import {seedCatalogue} from '../../dev/server/Seed';
import {expect, test} from '../support/BrowserTest';
import {aGame, aVenue} from '../support/Records';

const HERE = {lat: 35.6984, lon: 139.7731};
const KM = 1 / 111.195;
const games = [aGame({id: 'chunithm'}), aGame({id: 'jubeat', name: 'jubeat'})];

// Stop N lies N km north of the player, and every fourth has jubeat.
const stops = range(12, 0).map(n =>
  aVenue({
    name: `Stop ${n}`,
    lat: HERE.lat + n * KM,
    lon: HERE.lon,
    hours: {...Array(7).fill([{open: '10:00', close: '02:00'}])},
    machines: [
      {gameId: 'chunithm', count: 20},
      ...(n % 4 ? [] : [{gameId: 'jubeat', count: n / 4}]),
    ],
  }),
);

const names = page => page.getByTestId('venue-name');
const distances = page => page.getByTestId('venue-km');
const named = numbers => numbers.map(n => `Stop ${n}`);

/** The badges that the map has drawn, from south to north. */
const drawn = page =>
  page.getByTestId('map').evaluate(({map}) =>
    (map?.getLayer('pin-badges')
      ? map.queryRenderedFeatures({layers: ['pin-badges']})
      : []
    )
      .map(({geometry, properties}) => ({
        badge: properties.badge,
        ...map.project(geometry.coordinates),
        moving: map.isMoving(),
      }))
      .sort((one, other) => other.y - one.y),
  );

const seriousFaults = async page =>
  (await new AxeBuilder({page}).analyze()).violations.filter(({impact}) =>
    ['serious', 'critical'].includes(impact),
  );

test.beforeEach(({server}) => seedCatalogue(server.db, {games, venues: stops}));

test('acceptance 1: ten of twelve venues are listed by distance, and again after an offline restart', async ({
  phone,
  page,
}) => {
  await phone.open();
  await expect(names(page)).toHaveText(named(range(1, 11)));
  await expect(distances(page)).toHaveText(range(1, 11).map(n => `${n}.0`));

  // A drag that starts on a row raises the sheet and opens nothing.
  await names(page).first().hover();
  await page.mouse.down();
  await page.mouse.move(150, 190, {steps: 10});
  await page.mouse.up();
  await phone.tap('Show more map');
  await expect(page.getByLabel('Expand the list')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await phone.set({network: 'offline', map: 'tiles fail'});
  await phone.restart();
  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(names(page)).toHaveText(named(range(1, 11)));
});

test('acceptance 2: a remembered game filter hides other venues, and badges count that game alone', async ({
  phone,
  page,
}) => {
  await phone.open();
  await page.getByRole('checkbox', {name: 'jubeat'}).click();
  await expect(names(page)).toHaveCount(3);
  await phone.set({map: 'normal'});
  await phone.restart();

  await expect(names(page)).toHaveText(named([4, 8, 12]));
  await expect(page.getByText('3 machines · jubeat')).toBeVisible();
  await expect
    .poll(() => drawn(page), {timeout: 60_000})
    .toMatchObject(['1', '2', '3'].map(badge => ({badge, moving: false})));

  const [, {x, y}] = await drawn(page);
  await page.mouse.click(x, y);
  await expect(page.getByRole('heading', {name: 'Stop 8'})).toBeVisible();
  await phone.tap('Back');
  await expect(names(page).last()).toBeInViewport();
});

test('acceptance 3: a venue open 10:00–02:00 is open at 01:00', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime('2026-02-07T01:00:00+09:00');
  await phone.open();
  await names(page).first().click();
  const state = page.getByTestId('open-state');
  await expect(state).toContainText('Open nowCloses at 02:00');
  await expect(page.getByText('Saturday · Today')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await page.clock.fastForward('01:00:00');
  await expect(state).toContainText('ClosedOpens at 10:00');
});

test('acceptance 4: with location denied, a searched place gives the distances', async ({
  phone,
  page,
}) => {
  const prompt = page.getByText('Search a place to see nearby venues');
  await phone.open({location: 'denied'});
  await expect(prompt).toBeInViewport();

  const answer = page.waitForResponse(/\/places\?q=stop\+12$/);
  await page.getByRole('searchbox').fill('stop 12');
  expect((await answer).ok()).toBe(true);
  await page.getByTestId('suggestions').getByText('Stop 12').click();
  await expect(names(page)).toHaveText(named(range(12, 2)));
  await expect(distances(page)).toHaveText(range(10).map(n => `${n}.0`));
  await expect(prompt).toBeHidden();
});

test('a venue abroad with 25 machine rows and a three-line address is all readable on a small phone', async ({
  phone,
  page,
  server,
}) => {
  const address =
    'Units 2104 to 2110, Second Floor, Harbourside Shopping Centre, 1382 Albany Highway, Cannington';
  const venue = aVenue({
    ...HERE,
    address,
    timeZone: 'Europe/London',
    hours: stops[0].hours,
    machines: range(10, 35).map(n => ({gameId: 'jubeat', version: `Mix ${n}`})),
  });
  await seedCatalogue(server.db, {venues: [venue]});
  await page.setViewportSize({width: 320, height: 568});
  await page.clock.setSystemTime('2026-02-07T13:00:00+09:00');
  await phone.open();
  await page.getByText(venue.name).click();

  await expect(page.getByText(address)).toBeInViewport({ratio: 1});
  await expect(page.getByTestId('open-state')).toHaveText(
    /Open now.*By your device’s clock.*Saturday, 04:0\d\sClosed · Opens at 10:00/,
  );
  const rows = page.getByTestId('machine-row');
  await expect(rows).toHaveCount(25);
  await rows.last().scrollIntoViewIfNeeded();
  await expect(rows.last()).toBeInViewport({ratio: 1});
});
