import useSWRImmutable from 'swr/immutable';
import { useAccount } from './contexts';
import { DISPOSABLE_PREFIX } from './reply-cache';

/** A small preference kept on this device until sign-out. `text` is null while unset. */
export function useStoredText(name: string) {
  const { store } = useAccount();
  const key = DISPOSABLE_PREFIX + name;
  const { data, isLoading, mutate } = useSWRImmutable(
    key,
    async () => (await store.load(key)).get(key) ?? null,
  );

  function saveText(text: string) {
    void mutate(text, { revalidate: false });
    // After a failed commit, the value still holds until the app restarts.
    store.commit(new Map([[key, text]])).catch(() => undefined);
  }

  return { text: data ?? null, isLoading, saveText };
}
