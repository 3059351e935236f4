const OWN_FOLDERS = ['.app', '.trash'];

/**
 * Whether a folder, given by the names along its path, is another program's, as .git and .obsidian
 * are. Those are never listed, read or watched.
 */
export const isForeignFolder = (names: readonly string[]) =>
  names.some((name, depth) => name.startsWith('.') && (depth > 0 || !OWN_FOLDERS.includes(name)));
