import { addDaysToDate, addMonthsToDate, getCityDate } from '@/utils/city-date';
import type { BackendUser, TemporaryBackend } from '../../backend/temporary-backend';
import { pressButton, RESIDENT, type Scene } from '../scene';

const route = '/vaccinations';

async function createUserWithOverdueDoses(backend: TemporaryBackend): Promise<BackendUser> {
  const user = await backend.signIn();
  const birthDate = addMonthsToDate(addDaysToDate(getCityDate(Date.now()), 5), -2);
  await backend.callApi(user, 'POST', '/children', { name: 'Omar', birthDate });
  return user;
}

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
    user: createUserWithOverdueDoses,
    interact: ({ page }) => pressButton(page, 'Omar'),
  },
  {
    name: 'mark-past-doses',
    route,
    user: createUserWithOverdueDoses,
    async interact({ page, t }) {
      await pressButton(page, 'Omar');
      await pressButton(page, t('vaccinations.markPast'));
    },
  },
];

export default scenes;
