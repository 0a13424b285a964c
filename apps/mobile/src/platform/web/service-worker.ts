const OPEN_TAB_LOCK = 'diario/open-tab';

async function hasOtherOpenTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === OPEN_TAB_LOCK);
}

/** The browser releases the lock when the tab closes. */
function markTabAsOpen(): void {
  void navigator.locks.request(
    OPEN_TAB_LOCK,
    { mode: 'shared' },
    () => new Promise(() => undefined),
  );
}

/**
 * An update downloads in the background and is activated when the app next starts in a single tab.
 * Activating it sooner would delete the chunks of a running page, or reload a half-filled form.
 */
export async function registerServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const isOnlyTab = !(await hasOtherOpenTab());
  markTabAsOpen();

  const update = (await serviceWorker.getRegistration())?.waiting;
  if (update && isOnlyTab) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/service-worker.js');
}
