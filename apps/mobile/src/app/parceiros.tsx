export { BuddiesScreen as default } from '../features/buddies/buddies-screen';
