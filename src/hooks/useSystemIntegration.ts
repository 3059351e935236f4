import { useEffect } from 'react';
import { feedWidgets } from '../components/widgets/feedWidgets';
import { followShortcutLinks } from '../navigation/followShortcutLinks';
import { saveRecordings } from '../store/recordingActions';

/** Call it once, at the root: widgets, shortcut links, and any recording that the last run left. */
export function useSystemIntegration(): void {
  useEffect(() => feedWidgets(), []);
  useEffect(() => followShortcutLinks(), []);
  useEffect(() => void saveRecordings(), []);
}
