export { AcademySettingsScreen as default } from '../../features/academies/academy-settings-screen';
