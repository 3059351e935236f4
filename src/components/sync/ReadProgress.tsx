import { StyleSheet, Text, View } from 'react-native';
import { useSyncStore } from '../../store/syncStore';
import { space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';

/** Shown while a large folder is being read. The app can be used meanwhile. */
export function ReadProgress() {
  const progress = useSyncStore((store) => store.progress);
  const colours = useColours();
  if (!progress) return null;
  const { read, total } = progress;
  return (
    <View
      role="progressbar"
      aria-label="Reading the notes folder"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={read}
      style={{ backgroundColor: colours.primaryContainer }}
    >
      <Text style={[styles.label, { color: colours.onPrimaryContainer }]}>
        Reading your notes: {read.toLocaleString()} of {total.toLocaleString()} files
      </Text>
      <View
        style={[
          styles.bar,
          { width: `${(100 * read) / total}%`, backgroundColor: colours.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.lg, paddingVertical: 6, fontSize: 13, fontWeight: '500' },
  bar: { height: 3 },
});
