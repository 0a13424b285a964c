export { InviteScreen as default } from '../../features/academies/invite-screen';
