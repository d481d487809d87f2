export const prayerTimes = {
  title: 'Prayer times',
  names: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
  nameAndTime: '{{name}} {{startsAt, time}}',
  nextPrayer: 'Next prayer',
  countdown: 'In {{countdown, ltr}}',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  reminderSwitch: 'Remind me at {{name}}',
  reminderHint: 'Turn on a prayer to be reminded when its time comes.',
  reminderTitle: 'It is time for {{name}}',
} as const;
