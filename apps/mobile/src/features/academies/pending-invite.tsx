import { buildInvitePath, findLinkedInviteCode } from '@diario/core/rules/invite-codes';
import { useLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import School from 'lucide-react-native/icons/school';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useServices } from '../../data/contexts';
import type { Services } from '../../platform/services';
import { Banner } from '../../ui/banner';
import { ScreenBannerContext } from '../../ui/screen';

// An invite arrives before there is an account, so it has a store of its own.
const STORE_NAME = 'invites';
const STORE_KEY = 'pending-invite';

// Without storage, an invite still works unless the app restarts.
const ignoreStorageError = () => undefined;

async function saveInviteCode({ openStore }: Services, inviteCode: string): Promise<void> {
  const store = await openStore(STORE_NAME);
  await store.commit(new Map([[STORE_KEY, inviteCode]]));
}

async function takeInviteCode({ openStore }: Services): Promise<string | undefined> {
  const store = await openStore(STORE_NAME);
  const inviteCode = (await store.load(STORE_KEY)).get(STORE_KEY);
  if (inviteCode) await store.clear(STORE_KEY);
  return inviteCode;
}

/** Wraps sign-in and onboarding, and stores the invite link that opened the app, if any. */
export function InviteCapture({ children }: { children: ReactNode }) {
  const services = useServices();
  const inviteCode = findLinkedInviteCode(useLinkingURL() ?? '');
  useEffect(() => {
    if (inviteCode) saveInviteCode(services, inviteCode).catch(ignoreStorageError);
  }, [services, inviteCode]);

  const banner = inviteCode ? (
    <Banner icon={School} message="O convite da academia abre em seguida" />
  ) : null;
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}

/** Opens the stored invite once, when the signed-in navigator mounts. */
export function PendingInviteRedirect() {
  const services = useServices();
  const pathname = usePathname();
  const openInvite = useEffectEvent((inviteCode: string | undefined) => {
    if (inviteCode && !findLinkedInviteCode(pathname)) router.push(buildInvitePath(inviteCode));
  });
  useEffect(() => {
    takeInviteCode(services).then((inviteCode) => openInvite(inviteCode), ignoreStorageError);
  }, [services]);
  return null;
}
