import { fillField, pressButton, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'list', route: '/linked-accounts', user: RESIDENT },
  {
    name: 'delete',
    route: '/linked-accounts',
    user: RESIDENT,
    interact: ({ page, t }) =>
      pressButton(page, t('linkedAccounts.deleteAccount', { name: t('agencies.toll') })),
  },
  {
    name: 'unknown-number',
    route: '/linked-accounts/new',
    user: RESIDENT,
    async interact({ page, t }) {
      await fillField(page, t('linkedAccounts.accountNumber'), '2000000000');
      await pressButton(page, t('linkedAccounts.submit'));
      await page.getByText(t('errors.account_not_found')).waitFor();
    },
  },
];

export default scenes;
