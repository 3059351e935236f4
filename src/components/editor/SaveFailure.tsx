import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';

export function SaveFailure({ cause }: { cause: string }) {
  const { errorContainer, onErrorContainer } = useColours();
  const paint = { backgroundColor: errorContainer, color: onErrorContainer };
  return (
    <Text role="alert" variant="bodyMedium" style={[styles.banner, paint]}>
      Not saved, but your text is still here. {cause}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.md, textAlign: 'center' },
});
