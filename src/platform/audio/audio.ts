/** A finished recording that is not yet in its note. It stays on the device until `forget`. */
export interface Recording {
  noteId: string;
  bytes: Uint8Array;
  extension: string;
  durationSec: number;
  forget(): Promise<void>;
}

export interface Microphone {
  /**
   * Starts recording and resolves to the function that stops it, or to null if the user denies the
   * microphone. `onInterrupted` says that it cannot go on and should be stopped.
   */
  record(noteId: string, onInterrupted: () => void): Promise<(() => Promise<void>) | null>;
  /** What has been recorded and not yet forgotten, in this run or an earlier one. */
  recordings(): Promise<Recording[]>;
  /** Where a denied microphone is allowed again. */
  readonly howToAllow: string;
  readonly openSettings?: () => void;
}

/** Plays a recording and resolves to the function that stops it. `onEnd` gets null unless it failed. */
export type Play = (
  bytes: Uint8Array,
  extension: string,
  onEnd: (error: Error | null) => void,
) => Promise<() => void>;

export const UNPLAYABLE = 'This device cannot play that recording.';
