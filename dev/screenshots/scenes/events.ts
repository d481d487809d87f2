import { pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'today', route: '/events' },
  {
    name: 'next-month',
    route: '/events',
    interact: ({ page, t }) => pressButton(page, t('dates.nextMonth')),
  },
  { name: 'detail', route: '/events/lantern-festival' },
];

export default scenes;
