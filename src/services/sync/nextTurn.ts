/** Lets waiting touches and frames be handled. */
export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
