import { StyleSheet, View } from 'react-native';
import { textRuns, type TextRun } from '../../../domain/tasks/inlineMarkdown';
import { useFollowLink, useIsResolved } from '../../../hooks/useFollowLink';
import { openWebPage } from '../../../platform/webPage';
import { space } from '../../../theme/metrics';
import { PillChip } from '../../PillChip';

const MAX_LINKS = 20;

function LinkChip({ text, note, url }: TextRun) {
  const followLink = useFollowLink();
  const unresolved = !useIsResolved(note ?? '') && !url;
  return (
    <PillChip
      role="link"
      icon={url ? 'open-in-new' : unresolved ? 'link-variant-off' : 'link-variant'}
      label={text}
      aria-label={unresolved ? `${text}, no such note` : text}
      onPress={() => (url ? void openWebPage(url) : followLink(note ?? ''))}
      style={unresolved && styles.unresolved}
    />
  );
}

/** The links of a task's text, which cannot be followed inside its field. */
export function TaskLinks({ text }: { text: string }) {
  const links = textRuns(text).filter((run) => run.note ?? run.url);
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.slice(0, MAX_LINKS).map((link, index) => (
        <LinkChip key={index} {...link} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  unresolved: { borderStyle: 'dashed' },
});
