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
  {
    name: 'tracked-list',
    route: '/visa-tracking',
    async user(backend) {
      const user = await backend.signIn();
      await backend.callApi(user, 'POST', '/tracked-visa-applications', {
        number: '201/2025/1234567',
      });
      return user;
    },
  },
];

export default scenes;
