import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColours } from '../../theme/useColours';
import { useTextLink } from './useTextLink';

interface Props extends TextProps {
  /** The target of a `[[link]]`, or else `url`. */
  note?: string;
  url?: string;
  followable?: boolean;
  tabIndex?: 0 | -1;
}

/** A link inside a task's text. One that leads to no note is muted and dashed. */
export function TextLink({ note, url, followable, style, ...props }: Props) {
  const colours = useColours();
  const { unresolved, follow } = useTextLink({ note, url });
  const color = unresolved ? colours.onSurfaceVariant : colours.primary;
  return (
    <Text
      {...props}
      {...(followable && { role: 'link', onPress: follow })}
      style={[style, styles.link, unresolved && styles.unresolved, { color }]}
    />
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  unresolved: { textDecorationStyle: 'dashed' },
});
