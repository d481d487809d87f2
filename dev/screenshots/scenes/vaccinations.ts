import { addDaysToDate, addMonthsToDate, getCityDate } from '@/utils/city-date';
import { pressButton, RESIDENT, type Scene } from '../scene';

const route = '/vaccinations';

const scenes: Scene[] = [
  { name: 'children', route, user: RESIDENT },
  {
    name: 'incomplete-form',
    route: '/vaccinations/new',
    user: RESIDENT,
    interact: ({ page, t }) => pressButton(page, t('vaccinations.createPlan')),
  },
  { name: 'plan', route, user: RESIDENT, interact: ({ page }) => pressButton(page, 'Sami') },
  {
    name: 'dose',
    route,
    user: RESIDENT,
    async interact({ page }) {
      await pressButton(page, 'Sami');
      await pressButton(page, /^(MMR, dose 1|الثلاثي الفيروسي، الجرعة 1)/);
    },
  },
  {
    name: 'edit',
    route,
    user: RESIDENT,
    async interact({ page, t }) {
      await pressButton(page, 'Sami');
      await pressButton(page, t('vaccinations.edit'));
    },
  },
  {
    name: 'remove',
    route,
    user: RESIDENT,
    async interact({ page, t }) {
      await pressButton(page, 'Sami');
      await pressButton(page, t('vaccinations.remove', { name: 'Sami' }));
    },
  },
  {
    name: 'past-doses',
    route,
    async user(backend) {
      const user = await backend.signIn();
      const birthDate = addMonthsToDate(addDaysToDate(getCityDate(Date.now()), 5), -2);
      await backend.callApi(user, 'POST', '/children', { name: 'Omar', birthDate });
      return user;
    },
    interact: ({ page }) => pressButton(page, 'Omar'),
  },
];

export default scenes;
