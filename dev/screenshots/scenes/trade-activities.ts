import { pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'list', route: '/trade-activities' },
  {
    name: 'details',
    route: '/trade-activities',
    interact: ({ page }) => pressButton(page, /563001/),
  },
];

export default scenes;
