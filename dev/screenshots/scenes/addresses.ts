import { fillField, pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  {
    name: 'results',
    route: '/addresses',
    interact: ({ page, t }) => fillField(page, t('addresses.search'), 'الكرامة'),
  },
  {
    name: 'details',
    route: '/addresses',
    interact: async ({ page, t }) => {
      await fillField(page, t('addresses.search'), 'الكرامة');
      await pressButton(page, / · /);
    },
  },
];

export default scenes;
