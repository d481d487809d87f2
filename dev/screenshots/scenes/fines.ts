import { BUSINESS_OWNER, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'search', route: '/fines', user: RESIDENT },
  {
    name: 'selected',
    route: '/fines?plate=K%2048213',
    user: RESIDENT,
    interact: ({ page }) => page.getByRole('checkbox').click(),
  },
  { name: 'unknown-plate', route: '/fines?plate=Q1', user: BUSINESS_OWNER },
];

export default scenes;
