import { randomUUID } from 'node:crypto';
import type { BackendUser, TemporaryBackend } from '@/dev/backend/temporary-backend';
import { fillField, RESIDENT, type Scene } from '../scene';

async function signInOnThreeDevices(backend: TemporaryBackend): Promise<BackendUser> {
  const { identifier } = await backend.signIn(undefined, 'Galaxy S24');
  await backend.signIn(identifier, 'iPad Air');
  return backend.signIn(identifier, 'iPhone 15');
}

const scenes: Scene[] = [
  { name: 'tab', route: '/profile', user: RESIDENT },
  {
    name: 'settings',
    route: '/profile',
    user: RESIDENT,
    interact: ({ page, t }) =>
      page.getByText(t('profile.sections.settings')).evaluate((title) => title.scrollIntoView()),
  },
  { name: 'guest', route: '/profile' },
  { name: 'name', route: '/account/name', user: RESIDENT },
  { name: 'mobile', route: '/account/mobile', user: RESIDENT },
  {
    name: 'email-saved',
    route: '/account/email',
    user: signInOnThreeDevices,
    async interact({ page, t, backend }) {
      const email = `noor.${randomUUID().slice(0, 4)}@example.com`;
      await fillField(page, t('account.email.newValue'), email);
      await page.keyboard.press('Enter');
      await page.getByLabel(t('auth.code'), { exact: true }).waitFor();
      const [code = ''] = await backend.listCodes(email);
      await fillField(page, t('auth.code'), code);
      await page.getByText(t('account.contact.otherDevices')).waitFor();
    },
  },
  { name: 'devices', route: '/account/devices', user: signInOnThreeDevices },
  { name: 'export', route: '/account/export', user: RESIDENT },
  { name: 'delete', route: '/account/delete', user: RESIDENT },
  { name: 'privacy', route: '/about/privacy' },
  { name: 'help', route: '/about/help' },
  {
    name: 'update',
    route: '/',
    async interact({ page, t, backend }) {
      const home = await backend.callApi<object>(null, 'GET', '/home');
      const json = { ...home, minimumAppVersion: '99.0.0' };
      await page.route('**/home', (route) => route.fulfill({ json }));
      await page.addInitScript("localStorage.removeItem('liwan.query-cache')");
      await page.reload();
      await page.getByText(t('appUpdate.title')).waitFor();
    },
  },
];

export default scenes;
