export const accountDeletion = {
  title: 'Delete account',
  removed: 'Removed from Liwan',
  kept: 'What is kept',
  receipts: {
    title: 'Receipts, as the law requires',
    text: 'Without your name, card, account numbers or plates. A payment in progress still finishes.',
  },
  agencyRecords: {
    title: "The agencies' own records",
    text: 'What you owe or have sent them is not cancelled.',
  },
  confirmTitle: 'Delete your account for good?',
  confirmMessage:
    "This can't be undone. Your details and records are removed and every device is signed out. Receipts are kept without your details, and you can no longer open them.",
  confirm: 'Yes, delete my account',
  deleted: 'Your account was deleted',
} as const;
