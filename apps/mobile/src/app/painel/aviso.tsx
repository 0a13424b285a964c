export { AnnouncementScreen as default } from '../../features/wall/post-form';
