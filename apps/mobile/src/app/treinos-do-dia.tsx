export { CheckInDayScreen as default } from '../features/wall/check-in-day-screen';
