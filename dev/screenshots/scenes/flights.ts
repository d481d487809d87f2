import { pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'departures', route: '/flights/departures' },
  {
    name: 'delayed',
    route: '/flights/arrivals?number=EK202',
    async interact({ page, t }) {
      await pressButton(page, /EK202/);
      await pressButton(page, t('flights.follow'));
      await page.getByRole('alert').filter({ hasText: 'EK202' }).waitFor();
    },
  },
];

export default scenes;
