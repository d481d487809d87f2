import { render } from '@testing-library/react-native';
import { NativeMap } from '@/components/map/NativeMap';
import { mockMarkerLabels } from '@/tests/support/native-mocks/maps';

const CENTER = { lat: 25.2, lng: 55.27 };

function createMap(labels: string[], selectedLabel?: string) {
  const pins = labels.map((label) => ({
    ...CENTER,
    id: label,
    label,
    icon: 'place' as const,
    isSelected: label === selectedLabel,
  }));
  return <NativeMap region={{ center: CENTER, latSpan: 1, lngSpan: 1 }} pins={pins} />;
}

it('only appends markers when a pin is selected', () => {
  const { rerender } = render(createMap(['A', 'B', 'C']));

  rerender(createMap(['A', 'B', 'C'], 'B'));

  expect([...mockMarkerLabels]).toEqual(['A', 'B', 'C']);
});

it('only appends markers when a nearer pin is added', () => {
  const { rerender } = render(createMap(['B', 'C']));

  rerender(createMap(['A', 'B', 'C']));

  expect([...mockMarkerLabels]).toEqual(['A', 'B', 'C']);
});
