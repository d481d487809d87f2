import { fillField, pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'welcome', route: '/', preferences: { hasCompletedOnboarding: false } },
  { name: 'sign-in', route: '/bills' },
  {
    name: 'wrong-code',
    route: '/sign-in',
    async interact({ page, t }) {
      await fillField(page, t('auth.identifier'), '+971 50 123 4567');
      await pressButton(page, t('auth.sendCode'));
      await fillField(page, t('auth.code'), '000000');
      await page.getByText(t('errors.code_incorrect')).waitFor();
    },
  },
];

export default scenes;
