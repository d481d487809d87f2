export { dates } from '../dates';
export { deviceCalendar } from '../device-calendar';
export { directory } from '../directory';
export { education } from '../education';
export { events } from '../events';
export { healthDirectory } from '../health-directory';
export { vaccinations } from '../vaccinations';
