/** A phone's back button closes a sheet by itself. */
export function useBrowserBack() {}
