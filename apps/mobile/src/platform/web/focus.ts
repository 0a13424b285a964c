export function subscribeToFocus(listener: () => void): () => void {
  function notifyIfVisible() {
    if (document.visibilityState === 'visible') listener();
  }
  document.addEventListener('visibilitychange', notifyIfVisible);
  window.addEventListener('focus', notifyIfVisible);
  return () => {
    document.removeEventListener('visibilitychange', notifyIfVisible);
    window.removeEventListener('focus', notifyIfVisible);
  };
}
