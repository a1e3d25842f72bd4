import {seedCatalogue} from '../../dev/server/Seed';
import {openMaintain, published} from '../support/BrowserMaintain';
import {expect, test} from '../support/BrowserTest';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';

test('an empty service is filled from the phone; a guest sees it come and go', async ({
  server,
  phone,
  page,
  secondPhone,
}) => {
  const hands = await openMaintain(server, phone);
  await phone.tap('Add a game');
  await hands.fill({Name: 'CHUNITHM', Difficulties: 'BASIC, EXPERT, MASTER'});
  await hands.saveTo('Maintain');

  await phone.tap('Add a venue');
  await hands.fill({
    Name: 'Beat Hall',
    Address: '1-1 Sotokanda',
    'The week in one line': '24/7',
  });
  await phone.tap('I am here');
  await expect(hands.field('Latitude')).toHaveValue('35.6984');
  await hands.saveTo('Edit venue');
  await phone.tap('Add a machine');
  await hands.fill({Count: '4'});
  await hands.choose('Coin line');
  await hands.saveTo('Edit venue');
  await phone.tap('Back');

  await phone.tap('Add a song');
  await hands.fill({Title: 'First Light'});
  await phone.tap('Save');
  await expect(page.getByText('Give at least one chart')).toBeInViewport();
  await hands.fill({'Level of BASIC': '3', 'Level of MASTER': '13+'});
  await phone.tap('Details of MASTER');
  await hands.fill({Constant: '13,7', Notes: '1,187'});
  await hands.saveTo('Maintain');
  expect((await published(server, 'songs'))[0].charts).toMatchObject([
    {difficulty: 'BASIC', level: '3'},
    {difficulty: 'MASTER', level: '13+', constant: 13.7, notes: 1187},
  ]);

  const guest = secondPhone.page;
  await secondPhone.open();
  await expect(guest.getByTestId('venue-row')).toHaveText(/Beat Hall.*Open 24/);
  await guest.getByTestId('venue-row').click();
  await expect(guest.getByTestId('machine-row')).toHaveText(/×4.*Coin line/);
  await secondPhone.tap('Back');
  await secondPhone.tab('Songs');
  await expect(guest.getByTestId('song')).toContainText('First Light');

  await phone.tap('Games 1');
  await phone.tap(/CHUNITHM/);
  await phone.tap('Delete');
  await expect(hands.sheet).toContainText('Machines: 1. Songs: 1.');
  await hands.confirm('Close');
  await phone.tap('Back');
  for (const [list, record, consequence] of [
    ['Venues 1', /Beat Hall/, 'Its 4 machines go with it'],
    ['Songs 1', /First Light/, 'Its 2 charts go with it'],
    ['Games 1', /CHUNITHM/, 'Its score portals go with it'],
  ]) {
    await phone.tap('Back');
    await phone.tap(list);
    await phone.tap(record);
    await phone.tap('Delete');
    await expect(hands.sheet).toContainText(consequence);
    await hands.confirm('Delete');
    await expect(hands.heading('Nothing here yet')).toBeVisible();
  }

  await secondPhone.restart();
  await expect(guest.getByText('No venues yet')).toBeVisible();
  await secondPhone.tab('Songs');
  await expect(guest.getByText('No songs yet')).toBeVisible();
});

test('a venue’s form shows its errors, takes hours and points, and warns of a twin', async ({
  server,
  phone,
  page,
}) => {
  const twin = aVenue({name: 'Fengyun Zaiqi', lat: 39.9073, lon: 116.3912});
  await seedCatalogue(server.db, {venues: [twin]});
  const hands = await openMaintain(server, phone);
  await phone.tap('Venues 1');
  await phone.tap('Add a venue');

  await phone.tap(/Monday/);
  await phone.tap('Add hours');
  await hands.fill({Opens: '9am', Closes: 'lunch'});
  await phone.tap('Add hours');
  await hands.field('Opens').last().fill('1400');
  await hands.field('Closes').last().fill('25:00');
  await phone.tap('Save');
  await expect(hands.field('Name')).toBeInViewport();
  await hands.fill({
    Name: 'Fengyun Zaiqi Arcade',
    Address: 'Dongcheng',
    Latitude: '116.397455,39.908722',
  });
  await expect(hands.field('Longitude')).toHaveValue('116.397455');
  await phone.tap('Save');
  await expect(page.getByText('Enter a time such as')).toBeInViewport();
  await hands.field('Closes').first().fill('12:00');
  await phone.tap('Copy to all days');
  await phone.tap(/Sunday/);
  await page.getByRole('checkbox', {name: '24 hours'}).click();
  await expect(hands.field('The week in one line')).toHaveValue(
    'Mon-Sat 09:00-12:00 & 14:00-01:00; Sun 00:00-24:00',
  );
  await page.getByRole('switch', {name: /GCJ-02/}).click();

  await phone.tap('Back');
  await hands.confirm('Keep editing');
  await phone.set({network: 'offline'});
  await phone.tap('Save');
  await expect(hands.sheet).toContainText(/Fengyun Zaiqi is only \d m away/);
  await hands.confirm('Save anyway');
  await expect(page.getByText('No connection.').last()).toBeVisible();
  await phone.set({network: 'normal'});
  await hands.saveTo('Edit venue');
  const saved = (await published(server, 'venues')).at(-1);
  expect(saved.lon).toBeCloseTo(116.3912, 4);
  expect(saved.timeZone).toBe('Asia/Shanghai');
  expect(saved.hours).toMatchObject({
    0: [{open: '00:00', close: '00:00'}],
    6: [
      {open: '09:00', close: '12:00'},
      {open: '14:00', close: '01:00'},
    ],
  });

  await hands.fill({Name: 'A slip'});
  await phone.tap('Back');
  await hands.confirm('Discard');
  await phone.tap('Back');
  await phone.tap('Regions 1');
  await phone.tap(/Tokyo/);
  await hands.fill({Name: '北京市', 'Other names': 'Peking'});
  await hands.saveUnawareOf(() =>
    hands.send('PUT', '/regions/Tokyo', {aliases: ['Beijing', '베이징']}),
  );
  await hands.confirm('Use theirs');
  await hands.saveTo('Regions');
  await expect(page.getByText('1 venue · Beijing · 베이징')).toBeVisible();
});

test('a region without other names is pointed out, and found by them at once', async ({
  server,
  phone,
  page,
}) => {
  await seedCatalogue(server.db, {venues: [aVenue({region: '大阪府'})]});
  const hands = await openMaintain(server, phone);
  await phone.tab('Map');
  await page.getByPlaceholder('Search a region or place').fill('osaka');
  await expect(page.getByText('No place found')).toBeVisible();

  await phone.tab('Maintain');
  await phone.tap('1 region needs other names');
  await phone.tap(/^大阪府.*No other names/);
  await hands.fill({'Other names': 'Osaka'});
  await hands.saveTo('Regions');
  await expect(page.getByText(/other names$/)).toHaveCount(0);
  await phone.tap('Back');
  await phone.tab('Map');
  await expect(page.getByTestId('suggestions')).toContainText('大阪府');
});

test('a pin moves a venue to where the map was tapped', async ({
  server,
  phone,
  page,
}) => {
  const venue = aVenue({name: 'Beat Hall'});
  await seedCatalogue(server.db, {venues: [venue]});
  const hands = await openMaintain(server, phone);
  await phone.tap('Venues 1');
  await phone.tap(/Beat Hall/);
  // The map's own points are never converted.
  const converting = page.getByRole('switch', {name: /GCJ-02/});
  await converting.click();
  await phone.set({map: 'normal'});
  await phone.tap('Pin on map');
  await hands.sheet.locator('canvas').click({position: {x: 60, y: 120}});
  await hands.confirm('Use this point');
  await expect(converting).not.toBeChecked();
  await hands.saveTo('Venues');
  const [{lat, lon}] = await published(server, 'venues');
  for (const step of [lat - venue.lat, venue.lon - lon]) {
    expect(step).toBeGreaterThan(0);
    expect(step).toBeLessThan(0.02);
  }
});

test('the second of two maintainers is told, and loses nothing', async ({
  server,
  phone,
  page,
}) => {
  const game = aGame();
  const song = aSong({gameId: game.id, title: 'Link', artist: 'Old', bpm: 100});
  await seedCatalogue(server.db, {games: [game], songs: [song]});
  const other = await actAsMaintainer(server, 'other@example.test');
  const stored = async () => (await published(server, 'songs'))[0];
  const otherSaves = async change =>
    other.send('PUT', `/songs/${song.id}`, {...(await stored()), ...change});

  const hands = await openMaintain(server, phone);
  await phone.tap('Songs 1');
  await phone.tap(/Link/);
  await hands.fill({Artist: 'Mine', 'Level of MASTER': '14'});
  await hands.saveUnawareOf(() =>
    otherSaves({
      artist: 'Other',
      bpm: 180,
      charts: [{...song.charts[0], notes: 900}],
    }),
  );
  await expect(page.getByTestId('change')).toHaveText([
    /Artist.*Old.*Theirs.*Other.*Yours.*Mine/,
    /BPM.*100.*180$/,
    /Chart.*Notes: 900$/,
  ]);
  expect((await stored()).artist).toBe('Other');
  await hands.confirm('Keep mine');
  await expect(hands.field('BPM')).toHaveValue('180');

  // A change that a sync brings in must be seen before the form can be saved.
  const reconnect = async () => {
    await phone.set({network: 'offline'});
    await phone.set({network: 'normal'});
  };
  await otherSaves({genre: 'POPS'});
  await reconnect();
  await phone.tap('See what changed');
  await hands.confirm('Keep editing');
  await hands.saveTo('Songs');
  const joined = {
    artist: 'Mine',
    bpm: 180,
    genre: 'POPS',
    charts: [{level: '14', notes: 900}],
  };
  expect(await stored()).toMatchObject(joined);

  await phone.tap(/Link, Mine/);
  await hands.fill({Title: 'Link II'});
  await other.send('DELETE', `/songs/${song.id}`);
  await reconnect();
  await phone.tap('Save as new');
  await expect(hands.heading('Songs')).toBeVisible();
  expect(await stored()).toMatchObject({...joined, title: 'Link II'});
});

test('History shows an edit made from a venue’s page, and restores the deleted venue', async ({
  server,
  phone,
  page,
}) => {
  const game = aGame();
  const venue = aVenue({name: 'Old Hall', machines: [{gameId: game.id}]});
  await seedCatalogue(server.db, {games: [game], venues: [venue]});
  const hands = await openMaintain(server, phone);
  await phone.tab('Map');
  await page.getByTestId('venue-row').click();
  await phone.tap('Edit venue');
  await hands.fill({Name: 'New Hall'});
  // Another's change to the machines is no conflict for the venue's own fields.
  await hands.saveUnawareOf(() =>
    hands.send('POST', `/venues/${venue.id}/machines`, {
      gameId: game.id,
      count: 5,
    }),
  );
  await expect(hands.heading('New Hall')).toBeVisible();
  await phone.tap('Edit venue');
  await phone.tap('Delete');
  await hands.confirm('Delete');
  await expect(page.getByText('No venues yet')).toBeVisible();

  await phone.tab('Maintain');
  await phone.tap('History');
  await phone.tap(/Edited.*New Hall/);
  await expect(page.getByTestId('change')).toHaveText([
    /Name.*Before.*Old Hall.*After.*New Hall/,
  ]);
  await phone.tap('Back');
  await phone.tap(new RegExp(`Deleted.*${hands.user.displayName}`));
  await phone.tap('Restore');
  await hands.confirm('Restore');
  await expect(page.getByRole('button', {name: /Undone/})).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Venues 1');
  await expect(
    page.getByRole('button', {name: /New Hall.*6 machines/}),
  ).toBeVisible();
});
