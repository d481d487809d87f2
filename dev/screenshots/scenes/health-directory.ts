import type { Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'doctors', route: '/doctors' },
  { name: 'doctor', route: '/doctors/doctor-1' },
  { name: 'facilities', route: '/health-facilities' },
  { name: 'facility', route: '/health-facilities/hospital-1' },
];

export default scenes;
