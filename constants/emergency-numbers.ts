export const POLICE_PHONE_NUMBER = '999';

export const EMERGENCY_NUMBERS = [
  { id: 'police', phoneNumber: POLICE_PHONE_NUMBER, icon: 'local-police' },
  { id: 'ambulance', phoneNumber: '998', icon: 'medical-services' },
  { id: 'fire', phoneNumber: '997', icon: 'local-fire-department' },
  { id: 'utility', phoneNumber: '991', icon: 'bolt' },
] as const;

export const POLICE_NON_EMERGENCY_NUMBER = '901';
