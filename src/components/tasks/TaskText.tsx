import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { hasMarkup, textRuns, type TextRun } from '../../domain/tasks/inlineMarkdown';
import { CODE_FONT_FAMILY } from '../../theme/fonts';
import { useColours } from '../../theme/useColours';
import { TextLink } from './TextLink';

/** More than any clamped line can show; the rest is never laid out. */
const CHARACTERS_PER_LINE = 200;

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  done?: boolean;
  /** Makes links followable. Leave it out inside something that is itself pressed. */
  followLinks?: boolean;
  linkTabIndex?: 0 | -1;
}

/** A task's text, with its inline Markdown and links drawn. */
export const TaskText = memo(function TaskText(props: Props) {
  const { text, done, followLinks, linkTabIndex, style, ...rest } = props;
  const colours = useColours();
  const shown = rest.numberOfLines ? text.slice(0, rest.numberOfLines * CHARACTERS_PER_LINE) : text;

  const draw = ({ text, note, url, bold, italic, struck, code }: TextRun, index: number) => {
    const look = [
      bold && styles.bold,
      italic && styles.italic,
      struck && styles.struck,
      code && [styles.code, { backgroundColor: colours.surfaceVariant }],
    ];
    return (note ?? url) ? (
      <TextLink
        key={index}
        note={note}
        url={url}
        followable={followLinks}
        tabIndex={linkTabIndex}
        style={look}
      >
        {text}
      </TextLink>
    ) : (
      <Text key={index} style={look}>
        {text}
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
  code: { fontFamily: CODE_FONT_FAMILY, fontSize: 13 },
});
