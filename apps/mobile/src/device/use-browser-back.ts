/** Nothing to do on a phone, where a Modal hears the system's Back itself. */
export function useBrowserBack(_close: () => void): void {}
