import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';
import {dayOf} from '../core/songs/SongFilter';
import {findChromium} from './Chromium';
import {buildPreview, serveBuiltPreview} from './PreviewHost';
import {createScratchDatabase} from './server/Databases';
import {createDevServer} from './server/DevServer';
import {takeTour} from './tour/Tour';

const FOLDER = path.join(__dirname, '../docs/screenshots');
const WIDTH = 540;
// Long enough for the map to be drawn and a toast to leave.
const SETTLE_MS = 5000;

/** The tour's stops that the README shows. */
const THEMES: Partial<Record<string, 'dark' | 'light'>> = {
  map: 'dark',
  venue: 'light',
  songs: 'dark',
  song: 'dark',
  calculator: 'dark',
  timer: 'dark',
  thread: 'light',
  maintain: 'dark',
};

const photograph = async (page: Page, stop: string): Promise<void> => {
  const colorScheme = THEMES[stop];
  if (!colorScheme) {
    return;
  }
  await page.emulateMedia({colorScheme});
  await page.evaluate(() => {
    (document.activeElement as HTMLElement).blur();
    document.querySelectorAll('div').forEach(view => {
      view.scrollTop = 0;
    });
  });
  await page.waitForTimeout(SETTLE_MS);
  const file = path.join(FOLDER, `${stop}.webp`);
  await sharp(await page.screenshot())
    .resize(WIDTH)
    .webp({quality: 86})
    .toFile(file);
  console.log(path.relative('.', file));
};

const main = async (): Promise<void> => {
  await mkdir(FOLDER, {recursive: true});
  await buildPreview();
  const browser = await chromium.launch({executablePath: findChromium()});
  const scratch = await createScratchDatabase();
  const server = await createDevServer(scratch.url);
  const preview = await serveBuiltPreview(
    await server.app.listen({host: '127.0.0.1', port: 0}),
  );
  try {
    const page = await browser.newPage({
      viewport: {width: 390, height: 844},
      deviceScaleFactor: 2,
      locale: 'en-US',
      timezoneId: 'Asia/Tokyo',
      colorScheme: 'dark',
      reducedMotion: 'reduce',
    });
    // An evening in Tokyo, when the sample venues are open.
    await page.clock.setSystemTime(`${dayOf(new Date())}T18:30+09:00`);
    await takeTour({
      server,
      page,
      language: 'en',
      launch: () => page.goto(preview.url),
      onStop: stop => photograph(page, stop),
    });
  } finally {
    await browser.close();
    await preview.close();
    await server.close();
    await scratch.drop();
  }
};

main().catch((error: Error) => {
  console.error(error);
  process.exit(1);
});
