export { MyAcademiesScreen as default } from '../../features/academies/my-academies-screen';
