import { disconnectNetwork, NATIONAL, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'list', route: '/deadlines', user: RESIDENT },
  { name: 'empty', route: '/deadlines', user: (backend) => backend.signIn() },
  {
    name: 'offline',
    route: '/deadlines',
    user: NATIONAL,
    interact: async ({ page, t }) => {
      await page.getByText(t('deadlines.groups.later')).waitFor();
      await disconnectNetwork(page);
    },
  },
];

export default scenes;
