/** A browser draws its PNGs on a canvas, which need not be in the page. */
export const CaptureStage = () => null;
