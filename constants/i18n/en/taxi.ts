export const taxi = {
  title: 'Taxi',
  call: 'Call a taxi',
  bookingLine: 'Booking line',
  instructions: 'Tell the operator where you are.',
  beforeCalling: 'Before you call',
  findCode: 'Find your building code',
  findCodeDetail: 'It brings the driver to your entrance',
  estimateFare: 'Estimate the fare',
  estimateFareDetail: 'Compare a taxi with the metro',
} as const;
