import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a motor rejects; the action goes on without the feel.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  /** A box was ticked or a card was dropped. */
  tick: () => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  /** A card was picked up. */
  lift: () => quietly(impactAsync(ImpactFeedbackStyle.Medium)),
  /** A choice changed under the finger. */
  select: () => quietly(selectionAsync()),
};
