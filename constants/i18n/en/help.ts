export const help = {
  title: 'Help',
  sections: {
    code: {
      title: 'My code has not arrived',
      text: 'Check the number or address, and your spam folder. You can ask for a new code after 30 seconds, and only the newest one works. After five wrong codes, wait 15 minutes.',
    },
    bills: {
      title: 'How do I see my bills?',
      text: 'Open Bills and link an account with the number printed on your bill. You can then pay several bills together with one card payment.',
    },
    pendingPayment: {
      title: 'My payment is still being confirmed',
      text: 'Do not pay again. Liwan keeps checking, even if you close the app, and tells you the result in your Inbox. Every charge ends in a receipt or a full refund.',
    },
    identity: {
      title: 'Why am I asked to verify my ID?',
      text: 'Liwan lists your visas, tenancy contracts, licences and housing records only once it knows that they are yours. The code goes to the mobile number registered with your ID, which can differ from the one in Liwan.',
    },
    offline: {
      title: 'What works without a connection?',
      text: 'Bills, visas, contracts and prayer times that you opened before stay readable, with the time of their last update. Emergency numbers are always there. Paying and sending need a connection.',
    },
    lostPhone: {
      title: 'I lost my phone',
      text: 'Sign in on another phone, open Signed-in devices in Profile and sign the lost one out. If you lost your number too, sign in with the email address on your account and change the number in Profile.',
    },
    wrongRecord: {
      title: 'A record or an amount looks wrong',
      text: 'Each record comes from the agency that keeps it. Write to that agency in Feedback and complaints, and you get a ticket number to follow.',
    },
  },
} as const;
