import { APP_URL } from '../../dev/addresses';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1280, height: 800 };

/** The emulator goes on serving a closed page's listeners, and slows with every one. */
function closeChannelsWith(context) {
  const farewells = new Set();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/channel') || !searchParams.has('SID')) return;
    const farewell = { VER: '8', SID: searchParams.get('SID'), RID: '1', TYPE: 'terminate' };
    farewells.add(`${origin}${pathname}?${new URLSearchParams(farewell)}`);
  });
  context.on('close', () => farewells.forEach((url) => fetch(url).catch(() => {})));
}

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
  closeChannelsWith(context);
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
