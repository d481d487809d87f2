import { RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'found', route: '/court-cases?number=1482%2F2026', user: RESIDENT },
  { name: 'unknown', route: '/court-cases?number=9%2F2020', user: RESIDENT },
];

export default scenes;
