/** On a phone nothing else writes to the app's storage. */
export const onAnyStoredElsewhere = (_listener: (key: string) => void) => () => {};

export const onStoredElsewhere = (_key: string, _listener: () => void) => () => {};
