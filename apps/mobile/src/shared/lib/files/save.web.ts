/** Safari reads the file only once the user has confirmed the download. */
const KEPT_MS = 60_000;

export async function saveJsonFile(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}

/** A browser leaves no copy with the app. */
export async function forgetSavedFiles(): Promise<void> {}
