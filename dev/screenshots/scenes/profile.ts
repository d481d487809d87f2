import { randomUUID } from 'node:crypto';
import type { BackendUser, TemporaryBackend } from '@/dev/backend/temporary-backend';
import { fillField, pressButton, RESIDENT, type Scene } from '../scene';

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
      page
        .getByRole('heading', { name: t('profile.sections.settings') })
        .evaluate((title) => title.scrollIntoView()),
  },
  {
    name: 'sign-out',
    route: '/profile',
    user: RESIDENT,
    interact: ({ page, t }) => pressButton(page, t('auth.signOut')),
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
  {
    name: 'devices-sign-out',
    route: '/account/devices',
    user: signInOnThreeDevices,
    interact: ({ page, t }) => pressButton(page, t('account.devices.signOutOthers')),
  },
  { name: 'export', route: '/account/export', user: RESIDENT },
  { name: 'delete', route: '/account/delete', user: RESIDENT },
  {
    name: 'delete-confirmation',
    route: '/account/delete',
    user: RESIDENT,
    interact: ({ page, t }) => pressButton(page, t('accountDeletion.title')),
  },
  { name: 'accessibility', route: '/about/accessibility' },
  { name: 'privacy', route: '/about/privacy' },
  { name: 'help', route: '/about/help' },
  {
    name: 'locked',
    route: '/',
    user: RESIDENT,
    async prepare({ page }) {
      const storedValue = JSON.stringify({ state: { isEnabled: true }, version: 1 });
      await page.addInitScript(`localStorage['liwan.store.personal.app-lock'] = '${storedValue}'`);
      // In the foreground the lock would turn itself off, since a browser has no screen lock.
      await page.addInitScript(
        "Object.defineProperty(document, 'visibilityState', { value: 'hidden' })",
      );
    },
  },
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
