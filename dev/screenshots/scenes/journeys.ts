import { fillField, pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'start', route: '/journeys' },
  {
    name: 'search',
    route: '/journeys/destination',
    interact: async ({ page, t }) => {
      await fillField(page, t('journeys.search'), 'Qusais');
      await page.getByText(t('journeys.kinds.address')).waitFor();
    },
  },
  {
    name: 'routes',
    route: '/journeys/destination',
    interact: async ({ page, t }) => {
      await page.context().grantPermissions(['geolocation']);
      await fillField(page, t('journeys.search'), 'Gold');
      await pressButton(page, /Gold Souq|سوق الذهب/);
      await page.getByLabel(t('journeys.leave')).selectOption({ index: 2 });
      await page.getByLabel(t('common.time')).selectOption({ index: 20 });
    },
  },
  { name: 'metro-map', route: '/metro-map' },
  {
    name: 'metro-map-zoomed',
    route: '/metro-map',
    interact: ({ page, t }) => pressButton(page, t('metroMap.zoomIn')),
  },
  {
    name: 'metro-stations',
    route: '/metro-map',
    interact: ({ page, t }) => page.getByRole('radio', { name: t('metroMap.stations') }).click(),
  },
  { name: 'taxi', route: '/taxi' },
];

export default scenes;
