let reporter: Promise<((error: unknown) => void) | null> = Promise.resolve(null);

/** The setting is tested where it stands, so that a build with no DSN leaves Sentry's JavaScript out. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    // The app carries on without reports if the SDK cannot be loaded.
    reporter = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
  }
}

export const reportCrash = async (error: unknown): Promise<void> => (await reporter)?.(error);
