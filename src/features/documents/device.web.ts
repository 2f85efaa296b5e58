/** Only the browsers of phones and tablets open a camera for a file input. */
export const hasCamera = () => window.matchMedia('(pointer: coarse)').matches;

export const openSettings: (() => void) | null = null;

/** At once, since a browser opens a picker only during the tap that asked for it. */
export const afterMenuCloses = <Picked>(pick: () => Promise<Picked>) => pick();
