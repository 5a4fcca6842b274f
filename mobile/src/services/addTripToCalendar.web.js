export { exportTripEvent as addTripToCalendar } from './exportTripEvent';
