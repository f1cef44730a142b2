// Browsers on phones show notifications only through a service worker, which also gets their taps.

async function forwardTap(data) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) {
    await self.clients.openWindow('/notifications');
    return;
  }
  page.postMessage({ type: 'notificationTap', data });
  await page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(forwardTap(event.notification.data));
});
