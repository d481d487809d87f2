import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { backend, launchApp } from '../support/app';
import { fillField, pressButton, selectOption } from '../support/user-actions';

async function applyFilter(label: string, optionLabel: string) {
  await pressButton('Filters');
  await selectOption(label, optionLabel);
  await pressButton(/^Show \d+ results?$/);
}

it('finds a doctor by an Arabic spelling, and calls their facility', async () => {
  const { facility } = await backend.callApi(null, 'GET', '/doctors/doctor-1');
  await launchApp({ route: '/doctors' });

  await fillField('Name, specialty or area', 'امل نجار');
  await screen.findByText('1 result');
  await pressButton('Dr. Amal Najjar');
  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${facility.phone.replaceAll(' ', '')}`);
});

it('filters health facilities by type and specialty', async () => {
  await launchApp({ route: '/health-facilities' });

  await applyFilter('Facility type', 'Hospital');
  await applyFilter('Specialty', 'Paediatrics');

  expect(await screen.findByText('4 results')).toBeVisible();
  expect(screen.getAllByText(/^Hospital · /)).toHaveLength(4);
});

it('opens the route to a hospital', async () => {
  const { lat, lng } = await backend.callApi(null, 'GET', '/health-facilities/hospital-1');
  await launchApp({ route: '/health-facilities/hospital-1' });

  await pressButton('Route');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${lat},${lng}`));
});

it('removes one school filter with its chip, and keeps the other', async () => {
  await launchApp({ route: '/education/schools' });
  await applyFilter('Curriculum', 'IB');
  await applyFilter('Highest annual fee', 'Up to AED 20,000.00');
  await screen.findByText('Nothing matches');

  await pressButton('Remove filter: Up to AED 20,000.00');

  expect(await screen.findByText('7 results')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Remove filter: IB' })).toBeVisible();
});

it('clears the search and the filters from the empty state', async () => {
  await launchApp({ route: '/education/schools' });
  await applyFilter('Rating', 'Good');
  await fillField('Name or area', 'zzz');

  await pressButton('Show all');

  expect(await screen.findByText('58 results')).toBeVisible();
});

it('sorts universities by rating', async () => {
  await launchApp({ route: '/education/universities' });

  await selectOption('Sort by', 'Best rating');

  const [firstRow] = await screen.findAllByRole('button', { name: /a year$/ });
  expect(firstRow).toHaveTextContent(/Outstanding$/);
});

it('loads the second page at the end of the list', async () => {
  await launchApp({ route: '/education/universities' });
  await screen.findByText('26 results');
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(20);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(26));
});

it("shows a university's fee for each level", async () => {
  await launchApp({ route: '/education/university-1' });

  expect(await screen.findByText('Doctorate')).toBeVisible();
  expect(screen.getAllByText(/^AED [\d,]+\.00$/)).toHaveLength(3);
});

it('shows the not-found screen for a link to an unknown entry', async () => {
  await launchApp({ route: '/doctors/unknown' });

  expect(await screen.findByText('Page not found')).toBeVisible();
});
