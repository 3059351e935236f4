import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { STROKE_WIDTH } from '../../domain/attachments/drawing';
import { useColours } from '../../theme/useColours';

interface Props {
  paths: readonly string[];
  /** Scales the strokes to fit. Without it they stay where they were drawn. */
  viewBox?: string;
  strokeWidth?: number;
}

/** Strokes in the text's colour, over the whole of the parent. */
export const Ink = memo(function Ink({ paths, viewBox, strokeWidth = STROKE_WIDTH }: Props) {
  const { onSurface } = useColours();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={styles.ink}>
      <G
        fill="none"
        stroke={onSurface}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths.map((path, index) => (
          <Path key={index} d={path} />
        ))}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  ink: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
