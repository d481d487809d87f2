export const identity = {
  verify: 'Verify your ID',
  promptTitle: "First, confirm it's you",
  promptMessage: 'Verify your Emirates ID once to see the records that agencies hold in your name.',
  housingInvitation: 'Nationals can then use housing loans, applications and maintenance',
  introduction:
    'The identity agency will send a code to the mobile number registered with your ID. Liwan does not keep your ID number.',
  nationalId: 'Emirates ID number',
  nationalIdHint: 'The 15 digits on the front of your card, starting with 784',
  changeNationalId: 'Use another ID number',
  verified: 'Your ID is verified',
  expiresToday: 'Expires today',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  daysSinceExpiry_one: 'Expired {{count}} day ago',
  daysSinceExpiry_other: 'Expired {{count}} days ago',
} as const;
