export const hasCamera = () => true;
