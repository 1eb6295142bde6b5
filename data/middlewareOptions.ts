/** Keeps Redux Toolkit's development checks, without their warning about a slow machine. */
export const MIDDLEWARE_OPTIONS = {
  immutableCheck: { warnAfter: Infinity },
  serializableCheck: { warnAfter: Infinity },
};
