import { screen, waitFor } from '@testing-library/react-native';
import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { TEST_LOGINS } from '@/server/dev/test-logins';
import { LOCALES } from '@/services/locale';
import { backend, launchApp, waitUntilFetched } from '../support/app';
import { listRawValues, listUnnamedControls } from '../support/screen-audit';

const FAILURE_TITLE_KEYS = [
  'states.notFoundTitle',
  'states.crashTitle',
  'states.failed',
  'states.unavailable',
];

const users = {};

beforeAll(async () => {
  for (const [loginName, { email }] of Object.entries(TEST_LOGINS)) {
    users[loginName] = await backend.signIn(email);
  }
});

/** Returns the test login that has records in the service. */
function selectUser({ access, category }) {
  if (access === 'national') {
    return users.national;
  }
  return category === 'business' ? users.businessOwner : users.resident;
}

// tests/support/setup.ts also fails each of these tests on a console error or warning.
describe.each(Object.values(LOCALES))('in language $language', ({ language, t }) => {
  it.each(SERVICE_CATALOG)('shows a finished screen for $id', async (service) => {
    await launchApp({ route: service.route, user: selectUser(service), preferences: { language } });

    await waitUntilFetched();
    await waitFor(() => expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0));

    expect(screen.getByRole('button', { name: t('common.back') })).toBeVisible();
    expect(FAILURE_TITLE_KEYS.filter((key) => screen.queryByText(t(key)))).toEqual([]);
    expect(listUnnamedControls()).toEqual([]);
    expect(listRawValues()).toEqual([]);
  });
});
