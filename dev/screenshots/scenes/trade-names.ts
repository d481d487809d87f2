import { BUSINESS_OWNER, fillField, pressButton, type Scene } from '../scene';

function createCheckScene(name: string, nameAr: string, nameEn: string): Scene {
  return {
    name,
    route: '/trade-names/new?activityCode=107101',
    user: BUSINESS_OWNER,
    async interact({ page, t }) {
      await fillField(page, t('tradeNames.nameAr'), nameAr);
      await fillField(page, t('tradeNames.nameEn'), nameEn);
      await Promise.all([
        page.waitForResponse('**/trade-names/checks'),
        pressButton(page, t('tradeNames.check')),
      ]);
    },
  };
}

const scenes: Scene[] = [
  { name: 'list', route: '/trade-names', user: BUSINESS_OWNER },
  {
    name: 'activity-search',
    route: '/trade-names/new',
    user: BUSINESS_OWNER,
    async interact({ page, t }) {
      await fillField(page, t('tradeActivities.search'), '107');
      await page.getByRole('button', { name: /107302/ }).waitFor();
    },
  },
  createCheckScene('available', 'مخبز الفجر', 'Dawn Bakery'),
  createCheckScene('rejected', 'مخبز دبي', 'Golden Falcon'),
];

export default scenes;
