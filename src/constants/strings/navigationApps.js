export const navigationApps = {};
