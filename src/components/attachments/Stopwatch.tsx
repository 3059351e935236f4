import { useEffect, useState } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { durationText } from '../../domain/attachments/recording';

/** Counts up from when it was first shown. */
export function Stopwatch({ style }: Pick<TextProps, 'style'>) {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - start) / 1000)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" style={[styles.digits, style]}>
      {durationText(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
