// Part of the service worker. A new release waits while another tab may still need the old files.
self.addEventListener('message', (event) => {
  if (event.data !== 'take-over') return;
  const tabs = self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  event.waitUntil(tabs.then(({ length }) => length === 1 && self.skipWaiting()));
});
