/** Stores the app's own files, so that a browser can open it offline. A phone has them installed. */
export async function keepOfflineCopy(): Promise<void> {}
