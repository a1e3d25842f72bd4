import sharp from 'sharp';
import type {DevServer} from '../server/DevServer';
import {TEST_LOGINS} from '../TestLogins';
import type {Guide} from './Guide';

const NOTICE = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
  <rect width="600" height="600" fill="#F7E9C6"/>
  <g font-family="sans-serif" font-weight="bold" text-anchor="middle">
    <text x="300" y="260" font-size="130" fill="#C62828">OPEN</text>
    <text x="300" y="400" font-size="68" fill="#222222">10:00–24:00</text>
  </g>
</svg>`;

const tourReportForm = async (guide: Guide): Promise<void> => {
  const {tap, fill, upload, stop, sheet} = guide;
  await tap('reports.report');
  await tap('reports.categories.venue', 'radio');
  await tap('reports.form.send');
  await stop('blank-report', 'reports.form.chooseLink.venue');
  await sheet('link', 'reports.form.chooseLink.venue');
  await tap('reports.form.chooseLink.venue');
  await fill('reports.form.searchLink.venue', 'orbit akihabara');
  await tap(/^Game Orbit Akihabara/);
  await fill('reports.form.body', 'It stays open until midnight now.');
  await upload('reports.form.addPictures', {
    name: 'notice.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(NOTICE)).png().toBuffer(),
  });
  await stop('report', /^1 \/ 4$/);
  await sheet('discard-draft', 'reports.form.discard');
  await tap('reports.form.send');
};

export const tourAsPlayer = async (
  guide: Guide,
  {mailbox}: DevServer,
): Promise<void> => {
  const {tap, back, fill, see, stop, sheet} = guide;
  await tap('reports.list.title');
  await stop('sign-in-needed', 'signIn.neededTitle');
  await tap('signIn.title');
  await stop('address', 'signIn.addressLine');
  await fill('signIn.address', TEST_LOGINS.player);
  await tap('signIn.sendCode');
  await stop('code', 'signIn.codeTitle');
  await fill('signIn.code', mailbox.codeFor(TEST_LOGINS.player)!);
  await stop('no-reports', 'reports.list.emptyTitle');

  await tourReportForm(guide);
  await stop('my-reports', 'reports.statuses.open');
  await tap(/until midnight/);
  await stop('own-thread', 'reports.thread.noReplies');
  await sheet('picture', 'reports.picture');
  await sheet('delete-report', 'reports.thread.delete');
  await tap(/^Game Orbit Akihabara/);
  await tap('favourites.add');
  await back(3);

  await stop('player', 'me.roles.player');
  await tap('favourites.title');
  await stop('favourites', /^Game Orbit Akihabara/);
  await back();
  await sheet('name', 'me.rename');
  await sheet('privacy', 'me.privacy.title');
  await sheet('delete-account', 'me.delete');

  await tap('reports.report');
  await fill('reports.form.body', 'A thought for later');
  await back();
  await tap(/A thought for later/);
  await stop('draft', 'reports.form.resumed');
  await back();
  await sheet('sign-out', 'me.signOut', 'me.signOut');
  await see('me.guestTitle');
};
