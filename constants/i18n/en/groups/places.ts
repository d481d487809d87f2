export { addresses } from '../addresses';
export { journeys } from '../journeys';
export { location } from '../location';
export { metroMap } from '../metro-map';
export { places } from '../places';
export { taxi } from '../taxi';
