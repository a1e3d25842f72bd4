import {SAMPLE_GAMES} from '../samples/SampleGames';
import type {DevServer} from '../server/DevServer';
import {seedCatalogue} from '../server/Seed';
import {TEST_LOGINS} from '../TestLogins';
import type {Guide} from './Guide';

const NEW_SONGS = `game,title,difficulty,level,jacket
CHUNITHM,Encore,MASTER,13+,encore.png
No Such Game,Stray,MASTER,12,`;

const tourQueue = async (guide: Guide): Promise<void> => {
  const {tap, back, fill, see, stop} = guide;
  await stop('maintain', 'maintain.queue.move.in_review');
  await tap(/until midnight/);
  await see('reports.thread.statusLines.open');
  await tap('maintain.queue.move.in_review');
  await see('reports.thread.statusLines.in_review');
  await fill('reports.thread.reply', 'Thank you! Is that on Sundays too?');
  await tap('reports.thread.sendReply');
  await stop('thread', 'reports.thread.you');
  await back();
};

const tourGames = async (guide: Guide, {db}: DevServer): Promise<void> => {
  const {tap, back, fill, see, stop, sheet, setDevice} = guide;
  const game = SAMPLE_GAMES.find(({id}) => id === 'chunithm')!;
  await tap('maintain.kinds.games');
  await stop('game-list', /^CHUNITHM/);
  await tap(/^CHUNITHM/);
  await stop('game-editor', 'maintain.groups.basics');
  await sheet('game-in-use', 'common.delete');
  await fill('maintain.fields.name', 'CHUNITHM VERSE');
  await sheet('discard-changes', 'common.back');
  await seedCatalogue(db, {games: [{...game, name: 'Chunithm'}]});
  await setDevice({network: 'offline'});
  await setDevice({network: 'normal'});
  await sheet('conflict', 'maintain.conflict.review');
  await back();
  await tap('maintain.editor.discard');
  await see('maintain.kinds.games');
  await back();
};

const tourVenues = async (guide: Guide): Promise<void> => {
  const {tap, back, fill, see, stop, sheet} = guide;
  await tap('maintain.kinds.venues');
  await fill('maintain.list.search.venues', 'orbit akihabara');
  await stop('venue-list', /^Game Orbit Akihabara/);
  await tap(/^Game Orbit Akihabara/);
  await tap(/10:00.*23:30/);
  await stop('venue-editor', 'maintain.hours.copy');
  await sheet('pin', 'maintain.position.pin');
  await sheet('delete-venue', 'common.delete');
  await tap(/^beatmania IIDX/);
  await stop('machine-editor', 'maintain.fields.queueMode');
  await back(2);

  await tap('maintain.add.venues');
  await tap('common.save');
  await stop('blank-venue', 'messages.fields.required');
  await fill('maintain.fields.name', 'Game Orbit Akihabara');
  await fill('maintain.fields.address', 'Sotokanda');
  await fill('maintain.fields.region', 'Tokyo');
  await fill('maintain.position.lat', '35.6989, 139.7713');
  await sheet('twin', 'common.save', 'maintain.twin.saveAnyway');
  await see('maintain.edit.venue');
  await back(2);

  await tap('maintain.kinds.regions');
  await fill('maintain.list.search.regions', 'kyo');
  await stop('region-list', /^Kyoto/);
  await tap(/^Kyoto/);
  await stop('region-editor', 'maintain.regions.aliasesHint');
  await back(2);
};

const tourSongs = async ({
  tap,
  back,
  fill,
  stop,
  sheet,
}: Guide): Promise<void> => {
  await tap('maintain.kinds.songs');
  await fill('maintain.list.search.songs', 'neon overpass');
  await stop('song-list', /^Neon Overpass/);
  await tap(/^Neon Overpass.*maimai/);
  await tap('maintain.charts.details');
  await stop('song-editor', 'maintain.charts.remove');
  await sheet('new-chart', 'maintain.charts.add');
  await back(2);
};

const tourImport = async (guide: Guide): Promise<void> => {
  const {tap, back, upload, stop, sheet} = guide;
  await tap('maintain.import.shortcut.choosing');
  await tap('maintain.kinds.songs', 'radio');
  await stop('import', 'maintain.import.layouts.songs');
  await sheet('encodings', 'maintain.import.encoding');
  await upload('maintain.import.pick', {
    name: 'new-songs.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(NEW_SONGS),
  });
  await stop('import-check', 'maintain.import.verdicts.faulty');
  await back();
};

const tourHistory = async ({tap, back, stop, sheet}: Guide): Promise<void> => {
  await tap('maintain.history.title');
  await stop('history', 'maintain.history.actions.create');
  await tap(/Game Orbit Akihabara/);
  await stop('history-entry', 'maintain.fields.address');
  await sheet('undo', 'maintain.restore.undo');
  await back(2);
};

export const tourAsMaintainer = async (
  guide: Guide,
  server: DevServer,
): Promise<void> => {
  const {tap, fill, see} = guide;
  await tap('signIn.title');
  await fill('signIn.address', TEST_LOGINS.maintainer);
  await tap('signIn.sendCode');
  await see('signIn.codeTitle');
  await fill('signIn.code', server.mailbox.codeFor(TEST_LOGINS.maintainer)!);
  await tap('tabs.Maintain', 'tab');

  await tourQueue(guide);
  await tourGames(guide, server);
  await tourVenues(guide);
  await tourSongs(guide);
  await tourImport(guide);
  await tourHistory(guide);
};
