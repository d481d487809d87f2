import { useLayoutEffect } from 'react';

/** In the order of mounting, since the iOS map can only append a marker. */
export const mockMarkerLabels = new Set<string>();

function MockMarker({ accessibilityLabel }) {
  useLayoutEffect(() => {
    mockMarkerLabels.add(accessibilityLabel);
    return () => void mockMarkerLabels.delete(accessibilityLabel);
  }, [accessibilityLabel]);
  return null;
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Marker: MockMarker,
}));
