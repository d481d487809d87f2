import { screen } from '@testing-library/react-native';
import { backend, launchApp } from '../support/app';
import { mockCalendar } from '../support/native-mocks/calendar';
import { fillField, pressButton } from '../support/user-actions';

it('shows the case of each court that uses the number', async () => {
  await launchApp({ route: '/court-cases', user: await backend.signIn() });

  await fillField('Case number', '١٤٨٢/٢٠٢٦');
  await pressButton('Find case');

  expect(await screen.findByText('Civil Court of First Instance')).toBeVisible();
  expect(screen.getByText('Labour Court')).toBeVisible();
});

it('adds the next hearing to the calendar', async () => {
  const user = await backend.signIn();
  const { items } = await backend.callApi(user, 'GET', '/court-cases?number=317-2026');
  await launchApp({ route: '/court-cases?number=317-2026', user });

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(mockCalendar.events).toMatchObject([
    { title: 'Court hearing, case 317/2026', startDate: new Date(`${items[0].nextHearing}T00:00`) },
  ]);
});
