export { lookup } from '../lookup';
