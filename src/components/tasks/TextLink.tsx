import { StyleSheet, Text, type TextProps } from 'react-native';
import { useFollowLink, useIsResolved } from '../../hooks/useFollowLink';
import { openWebPage } from '../../platform/webPage';
import { useColours } from '../../theme/useColours';

interface Props extends TextProps {
  /** The target of a `[[link]]`, or else `url`. */
  note?: string;
  url?: string;
  followable?: boolean;
}

/** A link inside a task's text. One that leads to no note is muted and dashed. */
export function TextLink({ note, url = '', followable, style, ...props }: Props) {
  const colours = useColours();
  const followLink = useFollowLink();
  const unresolved = !useIsResolved(note ?? '') && note !== undefined;
  const follow = () => (note === undefined ? void openWebPage(url) : followLink(note));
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
