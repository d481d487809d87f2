import { pressButton, type Scene, type SceneContext } from '../scene';

async function chooseFilters({ page, t }: SceneContext): Promise<void> {
  await pressButton(page, t('directory.filters'));
  await page.getByLabel(t('education.curriculum'), { exact: true }).selectOption('uk');
  await page.getByLabel(t('education.level'), { exact: true }).selectOption('primary');
  await page.getByLabel(t('education.maxFee'), { exact: true }).selectOption('6000000');
}

const scenes: Scene[] = [
  { name: 'filters', route: '/education/schools', interact: chooseFilters },
  {
    name: 'schools',
    route: '/education/schools',
    async interact(context) {
      await chooseFilters(context);
      await pressButton(context.page, context.t('common.close'));
    },
  },
  { name: 'universities', route: '/education/universities' },
  { name: 'detail', route: '/education/school-1' },
];

export default scenes;
