export { LibraryScreen as default } from '../../features/techniques/library-screen';
