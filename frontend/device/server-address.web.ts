/** The server that delivered the page. */
export const serverOrigin = (): string => window.location.origin;
