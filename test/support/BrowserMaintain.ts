import {expect} from '@playwright/test';
import {actAsMaintainer} from './Maintainer';

/** Opens the Maintain tab, and gives the maintainer's hands and their API calls. */
export const openMaintain = async (server, phone, settings = {}) => {
  const maintainer = await actAsMaintainer(server);
  const {page} = phone;
  await phone.open({token: maintainer.token, ...settings});
  await phone.tab('Maintain');

  const sheet = page.getByRole('dialog');
  const field = name => page.getByRole('textbox', {name, exact: true});
  const heading = name => page.getByRole('heading', {name, exact: true});
  return {
    ...maintainer,
    sheet,
    field,
    heading,
    fill: async texts => {
      for (const [name, text] of Object.entries(texts)) {
        await field(name).fill(text);
      }
    },
    choose: name => page.getByRole('radio', {name}).click(),
    confirm: name => sheet.getByRole('button', {name, exact: true}).click(),
    /** Saves after a change that no sync was let to bring in. */
    saveUnawareOf: async change => {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route(/updatedSince/, route =>
        released.then(() => route.continue()),
      );
      await change();
      await phone.tap('Save');
      release();
    },
    /** Saves, and waits for the screen that follows. */
    saveTo: async title => {
      await phone.tap('Save');
      await expect(heading(title)).toBeVisible();
    },
  };
};

export const published = async (server, kind) =>
  (await server.app.inject(`/${kind}`)).json().items;
