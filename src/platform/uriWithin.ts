/**
 * The URI of a path under a directory. expo-file-system's own joining leaves [ and ] bare, which
 * Android refuses and iOS misreads, so any name that a user chose goes through here.
 */
export const uriWithin = (directory: { uri: string }, path: string) =>
  directory.uri.replace(/\/?$/, '/') + path.split('/').map(encodeURIComponent).join('/');
