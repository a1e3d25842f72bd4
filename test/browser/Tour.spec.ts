import {readFileSync} from 'node:fs';
import {LANGUAGES} from '../../core/messages/Language';
import {takeTour} from '../../dev/tour/Tour';
import {expect, test} from '../support/BrowserTest';
import {axeFaults, screenFaults} from '../support/ScreenFaults';

const SMALL = {width: 320, height: 568};
const USUAL = {width: 390, height: 844};

// axe is slow and finds the same in any language, so it goes once for each theme.
const PHONES = {
  en: {locale: 'en-US', colorScheme: 'light', viewport: SMALL, axe: true},
  ja: {locale: 'ja-JP', colorScheme: 'dark', viewport: SMALL},
  'zh-Hant': {locale: 'zh-HK', colorScheme: 'dark', viewport: USUAL, axe: true},
  'zh-Hans': {locale: 'zh-CN', colorScheme: 'light', viewport: SMALL},
  ko: {locale: 'ko-KR', colorScheme: 'light', viewport: SMALL},
};

const ROUTES = readFileSync('src/Navigators/Routes.ts', 'utf8')
  .match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)
  .filter(name => name !== 'Tabs');

for (const language of LANGUAGES) {
  const {axe, ...device} = PHONES[language];

  test.describe(() => {
    test.use({...device, reducedMotion: 'reduce'});

    test(`every screen is sound in ${language}, ${device.colorScheme}, ${device.viewport.width} wide`, async ({
      server,
      phone,
      page,
    }) => {
      test.setTimeout(600_000);
      const faults = [];
      const visited = new Set();
      page.on('console', line => {
        if (line.type() === 'error') {
          faults.push(`console: ${line.text()} ${line.location().url}`);
        }
      });
      page.on('request', request => {
        const url = request.url().replace(/^blob:/, '');
        if (!url.startsWith(server.previewUrl) && !url.startsWith('data:')) {
          faults.push(`outside request: ${url}`);
        }
      });

      await takeTour({
        server,
        page,
        language,
        launch: phone.open,
        onStop: async stop => {
          visited.add((await page.title()).split(' ').pop());
          const found = [
            ...(await screenFaults(page)),
            ...(axe ? await axeFaults(page) : []),
          ];
          faults.push(...found.map(fault => `${stop}: ${fault}`));
        },
      });

      expect(faults).toEqual([]);
      expect(visited).toEqual(new Set(ROUTES));
    });
  });
}
