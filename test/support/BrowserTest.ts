import {test as base, expect} from '@playwright/test';
import {serveBuiltPreview} from '../../dev/PreviewHost';
import {startTestServer} from './TestServer';

const phoneOn = (page, previewUrl) => ({
  page,
  /** Launches the app. `token` starts it signed in; the rest are device settings. */
  open: async ({token, link, ...settings} = {}) => {
    await page.addInitScript(
      first => {
        if (window === window.top && !localStorage.getItem('device')) {
          localStorage.setItem('device', JSON.stringify(first.settings));
          if (first.token) {
            localStorage.setItem('token', first.token);
          }
        }
      },
      // Drawing a map without a GPU is slow, so a test asks for one.
      {token, settings: {map: 'no token', ...settings}},
    );
    await page.goto(
      link ? `${previewUrl}?link=${encodeURIComponent(link)}` : previewUrl,
    );
  },
  restart: () => page.reload(),
  set: settings => page.evaluate(change => window.device.set(change), settings),
  state: () => page.evaluate(() => window.device.get()),
  tab: name => page.getByRole('tab', {name, exact: true}).click(),
  tap: name => page.getByRole('button', {name, exact: true}).click(),
});

/** Each test has the real server on an empty database, and a phone to open. */
export const test = base.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    const apiUrl = await server.app.listen({host: '127.0.0.1', port: 0});
    const preview = await serveBuiltPreview(apiUrl);
    await provide({...server, apiUrl, previewUrl: preview.url});
    await preview.close();
    await server.stop();
  },
  phone: async ({server, page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(phoneOn(page, server.previewUrl));
    expect(errors).toEqual([]);
  },
  secondPhone: async ({server, browser}, provide) => {
    const context = await browser.newContext();
    await provide(phoneOn(await context.newPage(), server.previewUrl));
    await context.close();
  },
});

export {expect};
