import { host } from '../host';
import type { Microphone, Recording } from './audio';

/** MP4 where the browser can, because iPhones do not play WebM. */
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'];
const PIECE_MS = 1000;

// Each recording is a cache of pieces, stored as they come, so that closing the window loses only
// the last one. expo-audio would hold it all in memory until the end.
const cachePrefix = async () => `recording/${await host.workspaceId()}/`;
const inProgress = new Set<string>();

async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    const name = error instanceof DOMException && error.name;
    if (name === 'NotAllowedError') return null;
    if (name === 'NotFoundError') throw new Error('No microphone is connected.');
    throw error;
  }
}

async function joinPieces(name: string): Promise<Recording | null> {
  const pieces = await (await caches.open(name)).matchAll();
  const last = pieces.at(-1);
  const forget = async () => void (await caches.delete(name));
  if (!last) return forget().then(() => null);
  const whole = new Blob(await Promise.all(pieces.map((piece) => piece.blob())));
  return {
    noteId: decodeURIComponent(last.headers.get('note')!),
    bytes: new Uint8Array(await whole.arrayBuffer()),
    extension: last.headers.get('content-type')?.includes('webm') ? 'webm' : 'm4a',
    durationSec: Number(last.headers.get('seconds')),
    forget,
  };
}

export const microphone: Microphone = {
  howToAllow:
    'Allow the microphone in this window’s site settings (the icon by the address, or App info in its menu) and in your system’s privacy settings, then try again.',

  async record(noteId, onInterrupted) {
    const name = (await cachePrefix()) + crypto.randomUUID();
    inProgress.add(name);
    const cache = await caches.open(name);
    const stream = await openMicrophone();
    if (!stream) return null;

    const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
    const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 128_000 });
    const startedAt = performance.now();
    let stored = Promise.resolve();
    let count = 0;
    recorder.ondataavailable = ({ data }) => {
      if (data.size === 0) return;
      const seconds = String(Math.round((performance.now() - startedAt) / 1000));
      const piece = new Response(data, { headers: { note: encodeURIComponent(noteId), seconds } });
      stored = stored.then(() => cache.put(`/${count++}`, piece));
      stored.catch(onInterrupted);
    };
    const stopped = new Promise((done) => (recorder.onstop = done));
    // The recorder stops by itself when the microphone is unplugged.
    void stopped.then(onInterrupted);
    recorder.start(PIECE_MS);

    return async () => {
      recorder.stop();
      await stopped;
      stream.getTracks().forEach((track) => track.stop());
      await stored.finally(() => inProgress.delete(name));
    };
  },

  async recordings() {
    const prefix = await cachePrefix();
    const names = (await caches.keys()).filter(
      (name) => name.startsWith(prefix) && !inProgress.has(name),
    );
    return (await Promise.all(names.map(joinPieces))).filter((recording) => recording !== null);
  },
};
