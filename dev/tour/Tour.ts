import type {Page} from '@playwright/test';
import type {Language} from '../../core/messages/Language';
import {ensureUser} from '../../server/src/features/accounts/Users';
import {sampleCatalogue} from '../samples/SampleCatalogue';
import type {DevServer} from '../server/DevServer';
import {seedCatalogue} from '../server/Seed';
import {TEST_LOGINS} from '../TestLogins';
import {tourAsGuest} from './GuestTour';
import {createGuide, type OnStop} from './Guide';
import {tourAsMaintainer} from './MaintainerTour';
import {tourAsPlayer} from './PlayerTour';

interface Tour {
  /** On an empty database, which the tour fills with the samples. */
  server: DevServer;
  page: Page;
  /** The one that the device is set to. */
  language: Language;
  launch: () => Promise<unknown>;
  onStop: OnStop;
}

/** Walks the screens and sheets as a guest, a player and a maintainer. */
export const takeTour = async ({
  server,
  page,
  language,
  launch,
  onStop,
}: Tour): Promise<void> => {
  await seedCatalogue(server.db, sampleCatalogue());
  await ensureUser(server.db, TEST_LOGINS.maintainer, 'maintainer');
  await launch();
  const guide = createGuide(page, language, onStop);
  await tourAsGuest(guide);
  await tourAsPlayer(guide, server);
  await tourAsMaintainer(guide, server);
};
