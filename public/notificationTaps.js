/* global self */
// Part of the service worker: hands a tapped notification to the app, or opens the app at it.
self.addEventListener('notificationclick', (event) => {
  const tapped = event.notification.data;
  event.notification.close();
  const open = async () => {
    const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    if (!page) {
      const query = tapped.eventId ? `?event=${encodeURIComponent(tapped.eventId)}` : '';
      return self.clients.openWindow(`room/${encodeURIComponent(tapped.roomId)}${query}`);
    }
    page.postMessage({ tapped });
    return page.focus();
  };
  event.waitUntil(open());
});
