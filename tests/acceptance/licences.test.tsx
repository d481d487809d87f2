import { screen } from '@testing-library/react-native';
import { LOCALES } from '@/services/locale';
import { addMonthsToDate } from '@/utils/city-date';
import { backend, launchApp } from '../support/app';
import { fillField, payByCard, pressButton, pressControl } from '../support/user-actions';

it('offers Renew for a renewable licence, and gives the reason for the others', async () => {
  await launchApp({ route: '/licences', user: await backend.signIn('business@example.com') });

  expect(await screen.findByRole('button', { name: /^Renew/ })).toHaveAccessibleName(
    'Renew Saffron Leaf Cafe',
  );
  expect(screen.getByText(/^To renew, first register a valid tenancy contract/)).toBeVisible();
  expect(screen.getByText('Renewal opens closer to the expiry date.')).toBeVisible();
});

it('moves the expiry when an unverified user finds a licence by number and renews it', async () => {
  const { number, expiry } = await backend.callSimulator('POST', '/control/licences', {});
  await launchApp({ route: '/licences', user: await backend.signIn() });
  await pressControl('radio', 'Find by number');
  await fillField('Licence number', number);
  await pressButton('Find licence');

  await pressButton('Renew Lantern Bookshop');
  await payByCard();
  await pressButton('Done');

  expect(await screen.findByText('Renewal opens closer to the expiry date.')).toBeVisible();
  expect(screen.getByText(LOCALES.en.formatDate(addMonthsToDate(expiry, 12)))).toBeVisible();
});
