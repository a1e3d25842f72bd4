import type {Guide} from './Guide';

const tourVenues = async (guide: Guide): Promise<void> => {
  const {tap, back, fill, stop, sheet, setDevice, openLink} = guide;
  await stop('map', /^Game Orbit Akihabara/);
  await sheet('games', 'venues.allGames');
  await tap(/Neon Garage Electric Town/);
  await stop('venue', 'venues.hours.title');
  await back();
  await openLink('beatroam://venue/closed-long-ago');
  await stop('venue-gone', 'venues.detail.goneTitle');
  await back();

  await setDevice({location: 'denied'});
  await sheet('location-denied', 'venues.location.mine');
  await fill('venues.search.label', 'seoul');
  await stop('places', 'venues.search.region');
  await tap(/^Seoul/);
  await stop('region', 'venues.search.onlyRegion');
  await setDevice({location: 'granted'});
};

const tourSongs = async (guide: Guide): Promise<void> => {
  const {tap, back, fill, stop, sheet, setDevice} = guide;
  await tap('tabs.Songs', 'tab');
  await stop('songs', /^Neon Overpass/);
  await sheet('sort', 'songs.sort');
  await sheet('levels', 'songs.level');
  await sheet('difficulties', 'songs.difficulty');
  await sheet('genres', 'songs.genre');
  await tap('songs.new', 'checkbox');
  await setDevice({network: 'offline'});
  await stop('new-songs-offline', 'common.offline');
  await setDevice({network: 'normal'});
  await fill('songs.search', 'qqqqqq');
  await stop('no-songs', 'songs.noMatchTitle');
  await fill('songs.search', 'neon overpass');
  await tap(/^Neon Overpass.*maimai/);
  await stop('song', 'songs.otherGames');

  await tap(/^\S+ MASTER/);
  await fill('tools.rating.percent', '99.62');
  await fill('tools.rating.target', '250');
  await stop('calculator', 'tools.rating.higher');
  await sheet('formulas', 'tools.rating.game');
  await back(2);
  await tap('common.clearFilters');
};

const tourScores = async ({tap, stop, sheet}: Guide): Promise<void> => {
  await tap('tabs.Scores', 'tab');
  await stop('scores', 'scores.privacy');
  await tap(/^jubeat/);
  await stop('portal', /^Your play data/);
  await sheet('portals', 'scores.switchFrom');
  await tap('scores.close');
};

const tourTools = async ({
  tap,
  back,
  fill,
  stop,
  sheet,
}: Guide): Promise<void> => {
  await tap('tabs.Tools', 'tab');
  await stop('tools', 'tools.queue.idle');

  await tap('tools.queue.title');
  await tap('tools.queue.start');
  await stop('timer', 'tools.queue.pause');
  await tap('tools.queue.pause');
  await back();

  await tap('tools.credits.title');
  await fill('tools.credits.price', '100');
  await tap('tools.credits.add');
  await stop('credits', 'tools.credits.byPrice');
  await sheet('currencies', 'tools.credits.unit');
  await sheet('reset-credits', 'tools.reset');
  await back();

  await tap('tools.picker.title');
  await stop('picker', 'tools.picker.promptTitle');
  await tap('tools.picker.draw');
  await back();
  await stop('tools-in-use', 'tools.picker.latest');
};

export const tourAsGuest = async (guide: Guide): Promise<void> => {
  await tourVenues(guide);
  await tourSongs(guide);
  await tourScores(guide);
  await tourTools(guide);
  await guide.tap('tabs.Me', 'tab');
  await guide.stop('guest', 'me.guestTitle');
};
