export const licences = {
  title: 'Trade licences',
  statuses: { active: 'Active', expired: 'Expired', suspended: 'Suspended' },
  number: 'Licence number',
  renew: 'Renew',
  renewNamed: 'Renew {{name}}',
  renewalBlockers: {
    not_due: 'Renewal opens closer to the expiry date.',
    suspended: "A suspended licence can't be renewed. Contact the economy and tourism agency.",
    lease_expired: 'To renew, first register a valid tenancy contract for the premises.',
  },
  emptyTitle: 'No licences in your name',
  emptyMessage: 'You can still find and renew any licence by its number.',
  views: { own: 'My licences', lookup: 'Find by number' },
  lookup: {
    formatHint: '6 or 7 digits, at the top of the licence',
    submit: 'Find licence',
    introductionTitle: 'Check or renew any licence',
    introductionMessage: 'You need only its number, so this works from abroad too.',
  },
} as const;
