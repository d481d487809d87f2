export const housingApplications = {
  title: 'Housing applications',
  statuses: {
    under_review: 'Under review',
    documents_required: 'Documents needed',
    approved: 'Approved',
    rejected: 'Not approved',
  },
  submitted: 'Submitted {{submittedDate, date}}',
  number: 'Application number',
  emptyTitle: 'No housing applications',
  emptyMessage: 'Applications that you make to the housing authority appear here.',
  estimateLoan: 'Estimate a loan',
} as const;
