import { disconnectNetwork, fillField, pressButton, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'resident', route: '/', user: RESIDENT },
  {
    name: 'pay-all',
    route: '/',
    user: RESIDENT,
    interact: async ({ page, t }) => {
      await pressButton(page, t('home.payAll'));
      await page.getByLabel(t('payments.card.number')).waitFor();
    },
  },
  {
    name: 'pay-all-deselected',
    route: '/',
    user: RESIDENT,
    interact: async ({ page, t }) => {
      await pressButton(page, t('home.payAll'));
      await pressButton(page, t('common.close'));
      await page.getByRole('checkbox').last().click();
    },
  },
  {
    name: 'resident-offline',
    route: '/',
    user: RESIDENT,
    interact: async ({ page, t }) => {
      await page.getByText(t('home.payAll')).waitFor();
      await disconnectNetwork(page);
    },
  },
  { name: 'new-user', route: '/', user: (backend) => backend.signIn() },
  { name: 'guest-offline', route: '/', interact: ({ page }) => disconnectNetwork(page) },
  { name: 'category', route: '/categories/utilities' },
  {
    name: 'search',
    route: '/search',
    interact: ({ page, t }) => fillField(page, t('catalog.searchServices'), t('bills.title')),
  },
  {
    name: 'search-no-results',
    route: '/search',
    interact: ({ page, t }) => fillField(page, t('catalog.searchServices'), 'zzzz'),
  },
  { name: 'emergency', route: '/emergency' },
  { name: 'prayer-times', route: '/prayer-times' },
  { name: 'weather', route: '/weather' },
  { name: 'not-found', route: '/unknown' },
];

export default scenes;
