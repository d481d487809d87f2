export const location = {
  useMyLocation: 'Use my location',
  locating: 'Finding your location…',
  denied: 'Location is turned off for Liwan.',
  unavailable: "We couldn't find you. Check that your phone's location is on.",
  meters: '{{distance}} m',
  kilometers: '{{distance}} km',
} as const;
