/** Guards against the browser's own Back, Reload and Close. A phone has only the navigator's ways out. */
export function useBrowserGuard(_active: boolean, _ask: (proceed: () => void) => void): void {}
