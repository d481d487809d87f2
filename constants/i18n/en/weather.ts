export const weather = {
  title: 'Weather',
  conditions: {
    sunny: 'Sunny',
    clear: 'Clear',
    partly_cloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    dust: 'Dusty',
    rain: 'Rain',
  },
  range: 'High {{high}} · Low {{low}}',
  byHour: 'By hour',
  details: 'Humidity {{humidityPercent, number}}% · Wind {{windSpeedKph, number}} km/h',
} as const;
