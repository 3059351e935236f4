import { useEffect } from 'react';
import { saveRecordings } from '../store/recordingActions';

/** The desktop has no widgets or links, but its window can be closed in the middle of a recording. */
export function useSystemIntegration(): void {
  useEffect(() => void saveRecordings(), []);
}
