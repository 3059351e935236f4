/** About 30 MB, which a phone can still hold in memory and sync as one file. */
export const MAX_RECORDING_MINUTES = 30;

/** As a clock shows it: 1:05. */
export function durationText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
