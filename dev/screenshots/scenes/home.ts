import { disconnectNetwork, fillField, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'resident', route: '/', user: RESIDENT },
  { name: 'guest-offline', route: '/', interact: ({ page }) => disconnectNetwork(page) },
  { name: 'category', route: '/categories/utilities' },
  {
    name: 'search',
    route: '/search',
    interact: ({ page, t }) => fillField(page, t('catalog.searchServices'), t('bills.title')),
  },
  { name: 'emergency', route: '/emergency' },
  { name: 'prayer-times', route: '/prayer-times' },
  { name: 'weather', route: '/weather' },
  { name: 'not-found', route: '/unknown' },
];

export default scenes;
