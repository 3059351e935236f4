import { shareFile } from '../platform/share';
import { fileOfAllNotes, fileOfNote } from '../workspace/notes/exportFiles';
import { action } from './session';

const mimeType = 'text/markdown';

export const exportAllNotes = action(async (ws) =>
  shareFile({ ...(await fileOfAllNotes(ws)), mimeType }),
);

export const exportNote = action(async (ws, noteId: string) =>
  shareFile({ ...(await fileOfNote(ws, noteId)), mimeType }),
);
