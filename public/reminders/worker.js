// Hands a tapped reminder to an open tab, or opens its day. It handles no requests.
self.addEventListener('notificationclick', (event) => {
  const { notification } = event;
  notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(`/gun/${notification.tag.split('_')[1]}`);
      tab.postMessage(notification.tag);
      return tab.focus();
    }),
  );
});
