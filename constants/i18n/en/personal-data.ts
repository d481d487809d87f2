export const personalData = {
  account: {
    title: 'Your account',
    text: 'Name, email, mobile, ID verification and devices',
  },
  services: {
    title: 'Accounts and vehicles',
    text: 'Linked accounts, bills, vehicles, fines and parking',
  },
  records: {
    title: 'Family and official records',
    text: 'Children, vaccinations, visas, contracts, licences and trade names',
  },
  messages: {
    title: 'Requests and notifications',
    text: 'Tickets, reports, photos, your Inbox and alerts',
  },
} as const;
