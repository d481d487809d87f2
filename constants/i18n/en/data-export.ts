export const dataExport = {
  title: 'Export my data',
  introduction:
    'Get your records and payment history as one JSON file. Photos are listed without their images.',
  included: 'What is included',
  warning: 'Anyone with the file can read it. Keep it somewhere private.',
  submit: 'Export and share',
  shareUnavailable: "The file couldn't be shared from this device.",
} as const;
