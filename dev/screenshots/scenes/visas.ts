import { disconnectNetwork, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'dependants', route: '/visas/dependants', user: RESIDENT },
  {
    name: 'offline',
    route: '/visas',
    user: RESIDENT,
    async interact({ page, t }) {
      await page.getByText(t('visas.fileNumber')).first().waitFor();
      await disconnectNetwork(page);
    },
  },
  { name: 'tracking', route: '/visa-tracking?number=201/2026/3456789', user: RESIDENT },
];

export default scenes;
