import type { TextFile } from './share';

export { copyText } from './copyText';

/** Long enough for the browser to start reading the file. */
const KEEP_MS = 60_000;

/** Saves a file through the browser's downloads. */
export async function shareFile({ name, text, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
