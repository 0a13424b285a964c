export { ShareInviteScreen as default } from '../../features/academies/share-invite-screen';
