export { NewTechniqueScreen as default } from '../../features/techniques/new-technique-screen';
