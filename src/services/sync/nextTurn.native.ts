/** Lets waiting touches and frames be handled. A timer would idle until Android's next frame. */
export const nextTurn = () => new Promise<void>((resolve) => requestIdleCallback(() => resolve()));
