export { identity } from '../identity';
