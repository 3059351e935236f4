import { useEffect, useState } from 'react';
import type { NoteVersion } from '../../domain/notes/note';
import { reportFailure } from '../../store/session';
import { onNewVersion, versionsOf } from '../../store/versionsStore';

/** A note's versions, newest first; undefined while they load. */
export function useVersions(noteId: string): NoteVersion[] | undefined {
  const [versions, setVersions] = useState<NoteVersion[]>();
  useEffect(() => {
    const load = () => void versionsOf(noteId).then(setVersions, reportFailure);
    load();
    return onNewVersion(noteId, load);
  }, [noteId]);
  return versions;
}
