// Keeps the web app's own files in the browser, and nothing else. The build fills in APP_FILES.
/* global APP_FILES */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api(\/|\?|$)/] }));

// An open page has all of its code already, and goes on with it until it chooses to reload.
self.addEventListener('install', () => self.skipWaiting());
clientsClaim();

async function showApp() {
  const [page] = await self.clients.matchAll({ type: 'window' });
  await (page ? page.focus() : self.clients.openWindow('/timers'));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});
