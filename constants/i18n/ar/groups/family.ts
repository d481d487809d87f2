export { dates } from '../dates';
export { deviceCalendar } from '../device-calendar';
export { vaccinations } from '../vaccinations';
