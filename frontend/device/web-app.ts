// A phone build is installed and updated by the system.
export const LACKS_HTTPS = false;

export function keepAppInBrowser() {}

export function useReloadForUpdate(_isIdle: () => boolean) {}
