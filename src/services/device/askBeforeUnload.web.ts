/** Has the browser ask before it reloads or leaves the page. Returns the way to stop that. */
export function askBeforeUnload() {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
