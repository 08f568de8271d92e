/** React Query's managers follow the browser's own events by default. */
export function watchConnectivity() {}
