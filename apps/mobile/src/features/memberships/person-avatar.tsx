import { membershipRoutes } from '@diario/core/api/memberships';
import type { Person } from '@diario/core/api/profile';
import useSWR from 'swr';
import type { Account } from '../../data/account';
import { useAccount } from '../../data/contexts';
import { DISPOSABLE_PREFIX } from '../../data/reply-cache';
import { Avatar } from '../../ui/avatar';

/** Keeps one photo per person on the device, and downloads it again only when its hash changes. */
async function loadAvatarUrl({ store, client }: Account, { userId, avatarHash }: Person) {
  const prefix = `${DISPOSABLE_PREFIX}avatars/${userId}/`;
  const storedUrls = await store.load(prefix);
  const storedUrl = storedUrls.get(prefix + avatarHash);
  if (storedUrl) return storedUrl;

  const avatar = await client.call(membershipRoutes.getAvatar, { userId });
  const changes = new Map<string, string | null>([...storedUrls.keys()].map((key) => [key, null]));
  changes.set(prefix + avatar.avatarHash, avatar.avatarUrl);
  // A failed commit loses only the offline copy.
  store.commit(changes).catch(() => undefined);
  return avatar.avatarUrl;
}

/** Shows the initials until the photo is available. */
export function PersonAvatar({ person, size }: { person: Person; size?: number }) {
  const account = useAccount();
  const { data: avatarUrl } = useSWR(
    person.avatarHash && `avatar/${person.userId}/${person.avatarHash}`,
    () => loadAvatarUrl(account, person),
    { revalidateIfStale: false, revalidateOnFocus: false, shouldRetryOnError: false },
  );
  return <Avatar name={person.displayName} uri={avatarUrl} size={size} />;
}
