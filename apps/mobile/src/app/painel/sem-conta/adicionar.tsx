import { createLazyScreen } from '../../../features/navigation/lazy-screen';

export default createLazyScreen('AddStudentsScreen');
