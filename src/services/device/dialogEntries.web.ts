/** A browser does not say when it has no entry to go back to. */
const LONGEST_WAIT_MS = 5000;

/** React Navigation gives each entry a state of its own, which outlasts a reload. */
const keyOfEntry = () => `dialogs:${JSON.stringify(history.state)}`;

/** Notes, as the page goes, how many of the history's last entries belong to open dialogs. */
export function noteDialogEntries(count: number) {
  const note = () => sessionStorage.setItem(keyOfEntry(), String(count));
  window.addEventListener('pagehide', note);
  return () => window.removeEventListener('pagehide', note);
}

function notedCount(): number {
  try {
    return Number(sessionStorage.getItem(keyOfEntry()));
  } catch {
    // The browser blocks site data.
    return 0;
  }
}

/** A reload closes every dialog, so Back would do nothing on the entries that they leave. */
export function leaveDialogEntries(): Promise<unknown> | undefined {
  const count = notedCount();
  if (count === 0) return undefined;
  return new Promise((resolve) => {
    window.addEventListener('popstate', resolve, { once: true });
    setTimeout(resolve, LONGEST_WAIT_MS);
    history.go(-count);
  });
}
