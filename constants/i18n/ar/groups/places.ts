export { location } from '../location';
