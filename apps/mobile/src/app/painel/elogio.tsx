export { PraiseScreen as default } from '../../features/wall/post-form';
