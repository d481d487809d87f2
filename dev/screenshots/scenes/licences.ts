import { BUSINESS_OWNER, fillField, pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'list', route: '/licences', user: BUSINESS_OWNER },
  {
    name: 'lookup',
    route: '/licences',
    user: BUSINESS_OWNER,
    async interact({ page, t }) {
      await page.getByRole('radio', { name: t('licences.views.lookup') }).click();
      await fillField(page, t('licences.number'), '748816');
      await pressButton(page, t('licences.lookup.submit'));
      await page.getByText(t('common.expiryDate')).waitFor();
    },
  },
];

export default scenes;
