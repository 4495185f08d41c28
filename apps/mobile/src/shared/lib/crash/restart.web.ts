/** From the first page, since reloading the one that crashed could crash again. */
export const restartApp = (): void => window.location.assign('/');
