import { APP_URL } from '../../dev/addresses';
import { releaseListenersWith } from './listeners';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1280, height: 800 };

/** A page with storage of its own, as on a new device. Takes Playwright's context options. */
export async function openDevice(browser, options = {}) {
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: DESKTOP,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    ...options,
  });
  context.on('page', releaseListenersWith);
  return context.newPage();
}

/** Hands the browser the session of someone from `createPerson`, then opens `path`. */
export async function signInAs(page, person, path = '/') {
  const key = `firebase:authUser:${person.settings.firebase.apiKey}:[DEFAULT]`;
  const user = { ...person.auth.currentUser.toJSON(), appName: '[DEFAULT]' };
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    (row) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('firebaseLocalStorageDb', 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('firebaseLocalStorage', { keyPath: 'fbase_key' });
        opening.onsuccess = () => {
          const writing = opening.result.transaction('firebaseLocalStorage', 'readwrite');
          writing.objectStore('firebaseLocalStorage').put(row);
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    { fbase_key: key, value: user },
  );
  await page.goto(path);
}
