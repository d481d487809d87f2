export const emergency = {
  shortTitle: 'Emergency',
  title: 'Emergency numbers',
  explanation: 'These calls are free and need no internet connection.',
  callNumber: 'Call {{name}}, {{phoneNumber}}',
  names: {
    police: 'Police',
    ambulance: 'Ambulance',
    fire: 'Fire',
    utility: 'Electricity and water',
  },
  notUrgent: 'Not an emergency?',
  policeEnquiries: 'Police enquiries',
} as const;
