export const bills = {
  title: 'Bills',
  checkAgain: 'Check again',
  noBillsTitle: 'Nothing to pay',
  noBillsMessage: 'New bills for your linked accounts will appear here.',
  dueOn: '{{account}} · due {{dueDate, dayAndMonth}}',
  status: {
    unpaid: 'Unpaid',
    partially_paid: 'Partially paid',
    paid: 'Paid',
    overdue: 'Overdue',
  },
  amountToPay: 'Amount to pay',
  partialHint: 'Minimum {{minimumFils, amount}}. {{remainingFils, amount}} will remain due.',
  selectBills: 'Select bills to pay',
  pay_one: 'Pay {{count}} bill · {{totalFils, amount}}',
  pay_other: 'Pay {{count}} bills · {{totalFils, amount}}',
} as const;
