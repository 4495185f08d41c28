/** Has the browser ask before it closes or reloads the page. A phone has no such moment. */
export function useUnloadWarning(_active: boolean): void {}
