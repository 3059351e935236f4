import murmur from 'imurmurhash';

const half = (text: string, seed: number) =>
  murmur(text, seed).result().toString(16).padStart(8, '0');

/** A 64-bit digest that is the same on every device. It is stored in users' folders: never change it. */
export function fingerprint(text: string): string {
  return half(text, 1) + half(text, 0x9e3779b9);
}
