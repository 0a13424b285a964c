import type { TabCoordinator } from '@diario/core/sync/device-store';

export function createTabCoordinator(userId: string): TabCoordinator {
  const channel = new BroadcastChannel(`diario/${userId}`);
  return {
    runExclusive: async (lockName, task) =>
      await navigator.locks.request(`diario/${userId}/${lockName}`, task),
    broadcast: (topic) => channel.postMessage(topic),
    subscribe(topic, listener) {
      function handleMessage(event: MessageEvent) {
        if (event.data === topic) listener();
      }
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
