export const privacy = {
  title: 'Privacy notice',
  sections: {
    account: {
      title: 'Your account',
      text: "We keep your email or mobile number, your name if you give it, your language and notification settings, and the model and dates of use of each signed-in phone. If you verify your ID, we keep a one-way code made from its number, the agency's reference and whether you are a national. We do not keep the ID number.",
    },
    records: {
      title: 'Your records',
      text: "To show them and notify you, we keep your linked accounts, bills, vehicles, fines, parking, children's vaccination plans, your own and your dependants' visas, tracked applications, contracts, licences, trade names, notifications, and the feedback, reports, requests and photos that you send. Notifications are deleted after 180 days. Fines found by a search are kept for about a week, without who searched.",
    },
    payments: {
      title: 'Payments',
      text: "Your card details pass through our server to the city's payment gateway. Liwan never stores or logs the card number or security code. A receipt keeps what you paid for, the card's brand and its last four digits.",
    },
    location: {
      title: 'Location and photos',
      text: 'With your permission, your location is sent to our server to find nearby places, speed limits and journeys. The transport agency receives the start and end of a journey, without who asked. Our server stores a location only when you add it to a violation report. Location tags are removed from the photos that you send.',
    },
    alerts: {
      title: 'Alerts',
      text: 'Each installation has a random identifier, which we keep with its language, the flights that it follows and its accident alert setting. This applies to guests too. While you are signed in, it is linked to your account. Alerts from our server put no amounts, visa or court details on your lock screen.',
    },
    recipients: {
      title: 'Who receives your data',
      text: "An agency receives what its service needs, such as an account number or your complaint. Codes are delivered by the city's email and text message providers. Google draws the maps and can see the area that you view. Liwan has no advertising and no analytics of its own. Our request logs hold the type, time and result of a request, not its content or who made it. To limit misuse, we count some requests for about an hour under a one-way code made from your network address.",
    },
    phone: {
      title: 'On your phone',
      text: 'Your settings, drafts, recent searches, reminders and a copy of the records that you opened stay on your phone, so that they work offline. Signing out removes your drafts, searches, records and personal reminders. Settings, prayer reminders, followed flights and accident alerts stay, as does anything that you added to your calendar or shared. App lock is checked by your phone: Liwan never sees your face, fingerprint or passcode.',
    },
    choices: {
      title: 'Your choices',
      text: 'In Profile you can correct your details, export your data or delete your account. Deletion takes effect at once. Receipts are kept as the law requires, without your details, and agencies keep their own records.',
    },
  },
} as const;
