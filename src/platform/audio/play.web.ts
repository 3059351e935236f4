import { UNPLAYABLE, type Play } from './audio';

export const play: Play = async (bytes, _extension, onEnd) => {
  const url = URL.createObjectURL(new Blob([bytes.slice()]));
  const player = new Audio(url);
  player.onended = () => onEnd(null);
  player.onerror = () => onEnd(new Error(UNPLAYABLE));
  player.autoplay = true;

  return () => {
    player.onended = player.onerror = null;
    player.pause();
    URL.revokeObjectURL(url);
  };
};
