import type { IconName } from './icons';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Pin extends Coordinates {
  id: string;
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapRegion {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
}

/** A map fills its parent, and moves when `region` changes. */
export interface MapProps {
  region: MapRegion;
  pins: Pin[];
  userPosition?: Coordinates | null;
  onMapPress?: (coordinates: Coordinates) => void;
}
