/** The backend serves the web build itself. */
export const serverAddress = (): string => window.location.origin;
