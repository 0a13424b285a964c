export { MembersScreen as default } from '../../../features/memberships/members-screen';
