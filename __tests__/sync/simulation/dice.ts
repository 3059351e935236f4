import { seededRandom } from '../../../bench/support/generate';

export function createDice(seed) {
  const random = seededRandom(seed);
  // Neighbouring seeds start out alike.
  for (let roll = 0; roll < 5; roll++) random();
  const below = (limit) => Math.floor(random() * limit);
  return {
    below,
    chance: (share) => random() < share,
    pick: (items) => items[below(items.length)],
    shuffled: (items) =>
      items
        .map((item) => [random(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}
