/** A phone gives no chance to ask before the app is closed. */
export function useClosingWarning(_active: boolean) {}

/** A phone's Back moves nothing before the screen has agreed. */
export function undoRefusedBack(_action: { type: string }) {}
