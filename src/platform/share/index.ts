import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { uriWithin } from '../uriWithin';
import type { TextFile } from './share';

export { copyText } from './copyText';

const APPLE_TYPES = {
  'text/markdown': 'net.daringfireball.markdown',
  'text/plain': 'public.plain-text',
};

/** Opens the share sheet with a file. The sheet does not tell whether it was cancelled. */
export async function shareFile({ name, text, mimeType }: TextFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  for (const earlier of folder.list()) earlier.delete();
  const file = new File(uriWithin(folder, name));
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
}
