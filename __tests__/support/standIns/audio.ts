// expo-audio's recorder, with the order of calls that its Swift and Kotlin sources insist on.
import { File, Paths } from './fileSystem';

export { RecordingPresets } from 'expo-audio/src/RecordingConstants';

export const device = { granted: true, allowsRecording: false, openRecorders: 0, inCall: false };

export const requestRecordingPermissionsAsync = async () => ({ granted: device.granted });

export async function setAudioModeAsync({ allowsRecording = false }) {
  device.allowsRecording = allowsRecording;
}

class AudioRecorder {
  file = new File(Paths.cache, 'recording.m4a');
  state = 'new';
  constructor() {
    device.openRecorders++;
  }
  async prepareToRecordAsync() {
    this.state = 'prepared';
  }
  record() {
    if (this.state !== 'prepared' || !device.allowsRecording)
      throw new Error('Not ready to record');
    this.state = 'recording';
  }
  get isRecording() {
    return this.state === 'recording' && !device.inCall;
  }
  getStatus() {
    return { durationMillis: this.state === 'recording' ? 2600 : 0, url: this.file.uri };
  }
  async stop() {
    this.state = 'stopped';
    this.file.write(Uint8Array.of(1, 2, 3));
  }
  release() {
    device.openRecorders--;
  }
  addListener() {
    return { remove() {} };
  }
}

export const AudioModule = { AudioRecorder };
