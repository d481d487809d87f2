export const metroMap = {
  title: 'Metro map',
  map: 'Map',
  stations: 'Stations',
  imageDescription:
    'Map of the Red and Green Lines, which meet at Union and BurJuman. Choose Stations for a list.',
  gestureHint: 'Drag to move, pinch to zoom',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  lines: {
    red: 'Red Line',
    expo: 'Red Line, Expo branch',
    green: 'Green Line',
  },
  connections: {
    red: 'Change for the Red Line',
    expo: 'Change for the Expo branch',
    green: 'Change for the Green Line',
    tram: 'Change for the tram',
  },
} as const;
