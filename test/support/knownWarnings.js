/** Console output of libraries that does not indicate a fault in the app. */
export const KNOWN_WARNINGS = [
  // Sortables asks for the scroll offset, which the test renderer does not have.
  '[Reanimated] animatedRef is not initialized in useScrollOffset.',
];
