export { TechniqueScreen as default } from '../../../features/techniques/technique-screen';
