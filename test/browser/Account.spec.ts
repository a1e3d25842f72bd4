import {seedCatalogue} from '../../dev/server/Seed';
import {completeSignIn} from '../support/BrowserSignIn';
import {expect, test} from '../support/BrowserTest';
import {aVenue} from '../support/Records';

const EMAIL = 'mika@example.test';

test('a second device shares the favourites, keeps them offline, and follows a deletion', async ({
  phone,
  secondPhone,
  server,
}) => {
  const {page} = secondPhone;
  const openFavourites = () =>
    page.getByRole('button', {name: /Favourites/}).click();
  const favourite = page.getByRole('button', {name: /Game Orbit.*0\.3/});
  await seedCatalogue(server.db, {venues: [aVenue({name: 'Game Orbit'})]});

  await phone.open();
  await phone.page.getByTestId('venue-row').click();
  await phone.tap('Add to favourites');
  await completeSignIn(phone, server, EMAIL);
  await expect(phone.page.getByLabel('Remove from favourites')).toBeVisible();

  await secondPhone.open();
  await secondPhone.tab('Me');
  await secondPhone.tap('Sign in');
  await completeSignIn(secondPhone, server, EMAIL);
  await openFavourites();
  await expect(favourite).toBeVisible();

  await secondPhone.set({network: 'offline'});
  await secondPhone.restart();
  await secondPhone.tab('Me');
  await expect(page.getByText(EMAIL)).toBeVisible();
  await openFavourites();
  await expect(favourite).toBeVisible();

  await phone.tap('Back');
  await phone.tab('Me');
  await phone.tap('Delete account');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Delete account'})
    .click();
  await expect(phone.page.getByText('Playing as a guest')).toBeVisible();

  await secondPhone.set({network: 'normal'});
  await expect(page.getByText('Sign in to see this')).toBeVisible();
});
