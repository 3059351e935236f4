import { memo } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { hasMarkup, textRuns, type TextRun } from '../../domain/tasks/inlineMarkdown';
import { openWebPage } from '../../platform/webPage';
import { useColours } from '../../theme/useColours';

/** More than any clamped line can show; the rest is never laid out. */
const CHARACTERS_PER_LINE = 200;

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  done?: boolean;
  /** Makes links followable. Leave it out inside something that is itself pressed. */
  onFollowLink?: (target: string) => void;
}

/** A task's text, with its inline Markdown and links drawn. */
export const TaskText = memo(function TaskText(props: Props) {
  const { text, done, onFollowLink, style, ...rest } = props;
  const colours = useColours();
  const shown = rest.numberOfLines ? text.slice(0, rest.numberOfLines * CHARACTERS_PER_LINE) : text;

  const draw = (run: TextRun, index: number) => {
    const { note, url } = run;
    const follow =
      onFollowLink && (note ? () => onFollowLink(note) : url && (() => openWebPage(url)));
    return (
      <Text
        key={index}
        {...(follow ? { role: 'link', onPress: follow } : null)}
        style={[
          run.bold && styles.bold,
          run.italic && styles.italic,
          run.struck && styles.struck,
          run.code && [styles.code, { backgroundColor: colours.surfaceVariant }],
          Boolean(note ?? url) && [styles.link, { color: colours.primary }],
        ]}
      >
        {run.text}
      </Text>
    );
  };

  const color = done ? colours.onSurfaceVariant : colours.onSurface;
  return (
    <Text {...rest} style={[styles.text, { color }, done && styles.struck, style]}>
      {hasMarkup(shown) ? textRuns(shown).map(draw) : shown}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 21 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13 },
  link: { textDecorationLine: 'underline' },
});
