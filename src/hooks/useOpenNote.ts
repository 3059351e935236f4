import { openNote } from '../navigation/navigationRef';

/** Opens a note above the current screen, optionally at a line or a range. Its identity is stable. */
export function useOpenNote(): typeof openNote {
  return openNote;
}
