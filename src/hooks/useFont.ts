import { useEffect } from 'react';
import { create } from 'zustand';
import { useFontStore } from '../store/fontStore';
import { useNotesStore } from '../store/notesStore';
import { reportFailure } from '../store/session';
import { isBundledFont, systemFont, type NoteFont } from '../theme/fonts';

const useLoadedFonts = create<Partial<Record<string, NoteFont>>>(() => ({}));

/** A font by name. The system's stands in while it loads, and for a name that is not bundled. */
export function useFont(name: string | null): NoteFont {
  const font = useLoadedFonts((loaded) =>
    name && isBundledFont(name) ? loaded[name] : systemFont,
  );
  useEffect(() => {
    if (font || !name || !isBundledFont(name)) return;
    import('../theme/loadFont')
      .then(async ({ loadFont }) => useLoadedFonts.setState({ [name]: await loadFont(name) }))
      .catch(reportFailure);
  }, [font, name]);
  return font ?? systemFont;
}

export function useNoteFont(noteId: string): NoteFont {
  const own = useNotesStore((state) => state.notes.get(noteId)?.fontFamily);
  const defaultFont = useFontStore((state) => state.defaultFont);
  return useFont(own ?? defaultFont);
}
