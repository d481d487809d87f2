import { fillField, pressButton, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'prompt', route: '/visas', user: (backend) => backend.signIn() },
  {
    name: 'form',
    route: '/verify-identity',
    user: RESIDENT,
    interact: ({ page, t }) => fillField(page, t('identity.nationalId'), '784199000000001'),
  },
  {
    name: 'code',
    route: '/verify-identity',
    user: RESIDENT,
    async interact({ page, t }) {
      await fillField(page, t('identity.nationalId'), '784199045678904');
      await pressButton(page, t('auth.sendCode'));
      await page.getByLabel(t('auth.code')).waitFor();
    },
  },
];

export default scenes;
