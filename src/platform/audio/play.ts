import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { UNPLAYABLE, type Play } from './audio';

export const play: Play = async (bytes, extension, onEnd) => {
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  await setAudioModeAsync({ playsInSilentMode: true });
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(bytes);

  const player = createAudioPlayer(file.uri);
  const updates = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) onEnd(new Error(UNPLAYABLE));
    else if (didJustFinish) onEnd(null);
  });
  player.play();

  return () => {
    updates.remove();
    player.pause();
    player.release();
    file.delete();
  };
};
