import { screen, waitFor } from '@testing-library/react-native';
import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { backend, launchApp } from '../support/app';

let national;

beforeAll(async () => {
  national = await backend.signIn('national@example.com');
});

it.each(SERVICE_CATALOG)('opens the screen of $id', async ({ route }) => {
  await launchApp({ route, user: national });

  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));

  expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
  expect(screen.queryByText(/Page not found|Couldn't load this/)).toBeNull();
});
