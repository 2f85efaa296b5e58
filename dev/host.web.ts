export const host = window.location.hostname;
