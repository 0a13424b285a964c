export { RequirementsScreen as default } from '../../features/class-progress/requirements-screen';
