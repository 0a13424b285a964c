export { RepertoireScreen as default } from '../features/repertoire/repertoire-screen';
