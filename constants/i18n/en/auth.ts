export const auth = {
  tagline: 'One entrance to your city',
  language: 'Language',
  benefits: {
    pay: 'Pay bills and fines together',
    track: 'Keep track of visas and licences',
    find: 'Find what is near you',
  },
  signIn: 'Sign in',
  signOut: 'Sign out',
  continueAsGuest: 'Continue as guest',
  introduction:
    'We will send you a 6-digit code. If you are new to Liwan, the code creates your account.',
  identifier: 'Email or mobile number',
  sendCode: 'Send code',
  codeSent: 'We sent a code to {{recipient, ltr}}. It is valid for 10 minutes.',
  code: '6-digit code',
  codeIncomplete: 'Enter the 6 digits from the message',
  confirmCode: 'Confirm code',
  resendCode: 'Send a new code',
  resendCountdown: 'Send a new code in {{countdown, ltr}}',
  codeResent: 'A new code is on its way',
  changeIdentifier: 'Use another email or number',
} as const;
