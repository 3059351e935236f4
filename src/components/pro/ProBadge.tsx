import { StyleSheet, Text } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';

/** Marks a feature that will lead to the paywall. */
export function ProBadge() {
  const { primaryContainer, onPrimaryContainer } = useColours();
  return (
    <Text style={[styles.badge, { backgroundColor: primaryContainer, color: onPrimaryContainer }]}>
      PRO
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
