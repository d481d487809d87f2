import { BUSINESS_OWNER, fillField, NATIONAL, pressButton, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'list', route: '/vehicles', user: RESIDENT },
  {
    name: 'renewable',
    route: '/vehicles',
    user: NATIONAL,
    interact: ({ page }) => pressButton(page, /D 9021/),
  },
  {
    name: 'blocked',
    route: '/vehicles',
    user: BUSINESS_OWNER,
    interact: ({ page }) => pressButton(page, /AA 31647/),
  },
  {
    name: 'mismatch',
    route: '/vehicles/new',
    user: RESIDENT,
    async interact({ page, t }) {
      await fillField(page, t('vehicles.plate'), 'B 20417');
      await fillField(page, t('vehicles.trafficFile'), '10000000');
      await pressButton(page, t('vehicles.submit'));
      await page.getByText(t('errors.vehicle_not_found')).waitFor();
    },
  },
];

export default scenes;
