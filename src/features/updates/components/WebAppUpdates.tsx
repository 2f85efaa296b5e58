/** Phones get new releases from their store. */
export const WebAppUpdates = () => null;
