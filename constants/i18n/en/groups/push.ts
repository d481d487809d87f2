export { flights } from '../flights';
export { notifications } from '../notifications';
export { relativeDays } from '../relative-days';
export { roads } from '../roads';
