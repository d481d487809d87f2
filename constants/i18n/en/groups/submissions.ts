export { courtCases } from '../court-cases';
export { feedback } from '../feedback';
export { lookup } from '../lookup';
export { maintenance } from '../maintenance';
export { photos } from '../photos';
export { shipments } from '../shipments';
export { submissions } from '../submissions';
export { violations } from '../violations';
