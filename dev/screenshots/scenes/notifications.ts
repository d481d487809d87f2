import { RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'inbox', route: '/inbox', user: RESIDENT },
  { name: 'empty', route: '/inbox', user: (backend) => backend.signIn() },
  { name: 'settings', route: '/settings/notifications', user: RESIDENT },
  { name: 'guest-settings', route: '/settings/notifications' },
];

export default scenes;
