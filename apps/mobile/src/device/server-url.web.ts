/** The API serves the web app, and its refresh cookie works on that origin alone. */
export const serverUrl: string = location.origin;
