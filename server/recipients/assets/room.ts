import { getElement } from '@/server/pages/browser';
import { SECOND_MS } from '@/shared/units';

const ACCESS_CHECK_INTERVAL_MS = 30 * SECOND_MS;

const expiry = getElement<HTMLTimeElement>('time');
expiry.textContent = new Date(expiry.dateTime).toLocaleString(document.documentElement.lang, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** A fully buffered video makes no more requests, so the page itself asks whether the room is still open. */
async function reloadIfClosed() {
  const response = await fetch(getElement('main').dataset.accessUrl ?? '').catch(() => null);
  if (response?.status === 404) location.reload();
}

setInterval(reloadIfClosed, ACCESS_CHECK_INTERVAL_MS);
for (const eventName of ['play', 'error']) document.querySelector('video')?.addEventListener(eventName, reloadIfClosed);
