// Installs the built web app for use without a network. The build adds this file to the page.
(async () => {
  const { serviceWorker, storage } = navigator;
  // Without this, a browser that runs short of room may delete unsent work.
  void storage.persist();
  const registration = await serviceWorker.register('/service-worker.js');

  // A release that was fetched earlier takes over now, before anything has been typed.
  if (registration.waiting && serviceWorker.controller) {
    // Chromium can put the change off for minutes. A page in use then keeps the screens it has.
    const unused = new AbortController();
    for (const use of ['pointerdown', 'keydown']) addEventListener(use, () => unused.abort(), true);
    serviceWorker.addEventListener('controllerchange', () => location.reload(), {
      signal: unused.signal,
    });
    registration.waiting.postMessage('take-over');
  }
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
  // Where it cannot be installed, as in some private windows, the app still runs online.
})().catch(() => {});
