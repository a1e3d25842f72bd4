import {expect} from '@playwright/test';

/** Goes through the open sign-in screen with the code from the mailbox. */
export const completeSignIn = async ({page, tap}, server, email) => {
  await page.getByLabel('E-mail address').fill(email);
  await tap('Send code');
  const code = page.getByRole('textbox', {name: 'Code'});
  await code.waitFor();
  await code.fill(server.mailbox.codeFor(email));
  await expect(code).toBeHidden();
};
