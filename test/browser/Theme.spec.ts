import {expect, test} from '../support/BrowserTest';

const DARK_TEXT = 'rgb(240, 242, 245)';
const LIGHT_TEXT = 'rgb(17, 24, 39)';

test('acceptance 9: the theme outlives a restart, and System follows the device', async ({
  phone,
  page,
}) => {
  const title = page.getByRole('heading', {name: 'Me', exact: true});
  await page.emulateMedia({colorScheme: 'light'});
  await phone.open();
  await phone.tab('Me');
  await expect(title).toHaveCSS('color', LIGHT_TEXT);

  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(title).toHaveCSS('color', DARK_TEXT);
  await phone.restart();
  await phone.tab('Me');
  await expect(title).toHaveCSS('color', DARK_TEXT);

  await page.getByRole('radio', {name: 'System'}).click();
  await expect(title).toHaveCSS('color', LIGHT_TEXT);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(title).toHaveCSS('color', DARK_TEXT);
});
