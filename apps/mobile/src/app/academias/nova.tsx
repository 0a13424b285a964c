export { NewAcademyScreen as default } from '../../features/academies/new-academy-screen';
