/** Only the browsers of phones and tablets open a camera for a file input. */
export const hasCamera = () => window.matchMedia('(pointer: coarse)').matches;
