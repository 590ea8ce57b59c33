/** Secrets, for as long as this browser tab is open. */
export const secretStorage = {
  read: async (key) => sessionStorage.getItem(key),
  write: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
  // Nothing in a tab outlives an install.
  clearIfFirstRun: async () => {},
};
