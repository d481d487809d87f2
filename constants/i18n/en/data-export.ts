export const dataExport = {
  title: 'Export my data',
  introduction:
    'Get your records and payment history as one JSON file. Photos are listed without their images.',
  included: 'What is included',
  warning: 'Anyone with the file can read it. Keep it somewhere private.',
  submit: 'Export and share',
  shareUnavailable: "This device couldn't share the file. Try again, or use another device.",
} as const;
