export { MemberScreen as default } from '../../../features/memberships/member-screen';
