export { deviceCalendar } from '../device-calendar';
