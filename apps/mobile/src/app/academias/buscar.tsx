export { AcademySearchScreen as default } from '../../features/academies/academy-search-screen';
