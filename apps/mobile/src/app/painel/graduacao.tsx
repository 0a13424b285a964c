export { GradingDayScreen as default } from '../../features/gradings/grading-day-screen';
