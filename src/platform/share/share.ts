export interface TextFile {
  /** Must be safe as a file name. */
  name: string;
  text: string;
  mimeType: 'text/markdown' | 'text/plain';
}
