export { EditTechniqueScreen as default } from '../../../features/techniques/edit-technique-screen';
