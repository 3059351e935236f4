import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { host } from '../host';
import type { Microphone } from './audio';

const AWAKE_TAG = 'recording';
const PAUSE_CHECK_MS = 500;

/** Outside the cache, which the system may empty. A file is named `<id> <seconds> <note id>`. */
async function waitingRoom(): Promise<Directory> {
  const directory = new Directory(Paths.document, 'Recordings', await host.workspaceId());
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const microphone: Microphone = {
  howToAllow: 'Allow the microphone for this app in Settings, then try again.',
  openSettings: () => void openSettings(),

  async record(noteId, onInterrupted) {
    // Loaded here, since looking for recordings at launch has no need of it.
    const audio = await import('expo-audio');
    if (!(await audio.requestRecordingPermissionsAsync()).granted) return null;
    await audio.setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });

    // Not the library's hook, which would drop the recording when its component unmounts.
    const preset = audio.RecordingPresets.HIGH_QUALITY;
    const recorder = new audio.AudioModule.AudioRecorder({
      ...preset,
      ...(Platform.OS === 'ios' ? preset.ios : preset.android),
    });
    const release = () => {
      recorder.release();
      return audio.setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    };
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await release();
      throw error;
    }

    // A locked screen would send the app to the background, where it may not record.
    void activateKeepAwakeAsync(AWAKE_TAG);
    const listeners = [
      AppState.addEventListener('change', (state) => state === 'background' && onInterrupted()),
      recorder.addListener(
        'recordingStatusUpdate',
        ({ isFinished }) => isFinished && onInterrupted(),
      ),
    ];

    // A call or Siri pauses the recorder with no event, and iOS need not resume it.
    const pauseCheck = setInterval(() => recorder.isRecording || onInterrupted(), PAUSE_CHECK_MS);

    return async () => {
      clearInterval(pauseCheck);
      listeners.forEach((listener) => listener.remove());
      void deactivateKeepAwake(AWAKE_TAG);
      try {
        // Stopping sets the duration back to zero.
        const { durationMillis, url } = recorder.getStatus();
        await recorder.stop();
        if (!url) return;
        const name = [randomUUID(), Math.round(durationMillis / 1000), encodeURIComponent(noteId)];
        await new File(url).move(new File(await waitingRoom(), name.join(' ')));
      } finally {
        await release();
      }
    };
  },

  async recordings() {
    const files = (await waitingRoom()).list().filter((item) => item instanceof File);
    return Promise.all(
      files.map(async (file) => {
        const [, seconds, noteId = ''] = file.name.split(' ');
        return {
          noteId: decodeURIComponent(noteId),
          bytes: await file.bytes(),
          extension: 'm4a',
          durationSec: Number(seconds),
          forget: async () => file.delete(),
        };
      }),
    );
  },
};
