export { charts } from '../charts';
export { consumption } from '../consumption';
export { donations } from '../donations';
export { landTransactions } from '../land-transactions';
export { topUps } from '../top-ups';
