export { ClassProgressScreen as default } from '../../features/class-progress/class-progress-screen';
