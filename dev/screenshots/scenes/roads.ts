import { pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  {
    name: 'speed-limits',
    route: '/speed-limits',
    async interact({ page, t }) {
      await page.context().grantPermissions(['geolocation']);
      await page.reload();
      await page.getByText(t('roads.followSigns')).waitFor();
    },
  },
  { name: 'accidents', route: '/accidents' },
  {
    name: 'accident-details',
    route: '/accidents',
    interact: ({ page }) => pressButton(page, /Sheikh Zayed Road|شارع الشيخ زايد/),
  },
];

export default scenes;
