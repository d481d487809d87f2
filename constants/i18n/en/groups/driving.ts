export { fines } from '../fines';
export { parking } from '../parking';
export { tradeActivities } from '../trade-activities';
export { tradeNames } from '../trade-names';
export { vehicles } from '../vehicles';
