/** Console output of libraries that does not indicate a fault in the app. */
export const KNOWN_WARNINGS = [];
