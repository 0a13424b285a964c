export { EditAcademyScreen as default } from '../../features/academies/edit-academy-screen';
