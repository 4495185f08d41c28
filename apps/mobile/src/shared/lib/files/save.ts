import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared-files');

/** Offers the file in the system's share sheet, where the user chooses its place. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** On Android another app may read a file after the sheet has closed, so it stays until the session ends. */
export async function forgetSavedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
