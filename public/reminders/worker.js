// Takes the taps on reminders. It handles no requests.

/** A worker cannot reach localStorage, and a tab may be closed or asleep. So "Kıldım" waits in a cache. */
async function keepPrayed(id, tabs) {
  const inbox = await caches.open('reminder-inbox');
  await inbox.put(`/reminders/inbox/${id}`, new Response());
  for (const tab of tabs) tab.postMessage({ isPrayed: true });
}

function open(id, [tab]) {
  const [type, day] = id.split('_');
  if (!tab) return self.clients.openWindow(type === 'zakat' ? '/zekat' : `/gun/${day}`);
  tab.postMessage({ id });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  const { notification, action } = event;
  notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window', includeUncontrolled: true })
      .then((tabs) => (action === 'prayed' ? keepPrayed : open)(notification.tag, tabs)),
  );
});
