export const feedback = {
  title: 'Feedback and complaints',
  listTitle: 'My tickets',
  detailTitle: 'Ticket',
  create: 'Write to an agency',
  emptyTitle: 'No tickets yet',
  emptyMessage: 'Send feedback or a complaint to any agency, and follow it here.',
  agency: 'Agency',
  agencyRequired: 'Choose the agency this is about',
  type: 'Type',
  types: {
    feedback: 'Feedback',
    complaint: 'Complaint',
  },
  text: 'Your message',
  textPlaceholder: 'What happened, and what would you like done?',
  number: 'Ticket number',
  statusHint: 'We will notify you when the agency updates this ticket.',
} as const;
