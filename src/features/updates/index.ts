export const WebAppUpdates = () => null;
