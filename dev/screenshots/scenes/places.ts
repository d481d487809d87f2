import { disconnectNetwork, fillField, type Scene, type SceneContext } from '../scene';

async function shareLocation({ page, t }: SceneContext): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', { name: t('location.useMyLocation') }).click();
  await page.getByText(t('places.nearestFirst')).waitFor();
}

const scenes: Scene[] = [
  { name: 'nearby', route: '/nearby', interact: shareLocation },
  { name: 'explanation', route: '/nearby' },
  {
    name: 'area-search',
    route: '/places/mosque',
    interact: async ({ page, t }) => {
      await fillField(page, t('places.searchByArea'), 'جميرا');
      await page.waitForResponse(/area=%/);
    },
  },
  {
    name: 'no-match',
    route: '/nearby',
    interact: async ({ page, t }) => {
      await fillField(page, t('places.searchByArea'), 'Muscat');
      await page.getByText(t('places.emptyTitle')).waitFor();
    },
  },
  {
    name: 'details',
    route: '/places/pharmacy?open24h=true',
    interact: async (context) => {
      await shareLocation(context);
      await context.page
        .getByRole('button', { name: /\d.* · / })
        .first()
        .click();
    },
  },
  {
    name: 'offline',
    route: '/places/police_station',
    interact: ({ page }) => disconnectNetwork(page),
  },
];

export default scenes;
