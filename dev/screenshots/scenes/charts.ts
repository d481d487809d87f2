import { NATIONAL, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'electricity', route: '/consumption', user: NATIONAL },
  {
    name: 'water-with-gap',
    route: '/consumption',
    user: RESIDENT,
    async interact({ page, t }) {
      await page.getByRole('combobox').selectOption({ index: 1 });
      await page.getByRole('radio', { name: t('consumption.utilities.water') }).click();
    },
  },
  { name: 'land-transactions', route: '/land-transactions' },
];

export default scenes;
