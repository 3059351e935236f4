import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { isWebAddress } from '../../domain/preview/markdown';
import { followLink } from '../../navigation/followLink';
import { openWebPage } from '../../platform/webPage';
import { useIsResolved } from '../../store/notesStore';
import { reportFailure } from '../../store/session';
import { useColours } from '../../theme/useColours';

/** Text answers a click, but Enter only when it is a real anchor. */
const pressProps = (onPress: () => void) => ({
  role: 'link' as const,
  onPress,
  onKeyDown: ({ key }: { key: string }) => key === 'Enter' && onPress(),
});

function NoteLink({ target, children }: { target: string; children: string }) {
  const colours = useColours();
  const resolved = useIsResolved(target);
  return (
    <Text
      {...pressProps(() => followLink(target))}
      aria-label={resolved ? undefined : `${children} (unresolved)`}
      style={{
        color: resolved ? colours.primary : colours.onSurfaceVariant,
        textDecorationLine: 'underline',
        textDecorationStyle: resolved ? 'solid' : 'dashed',
      }}
    >
      {children}
    </Text>
  );
}

/** Only http and https open; any other address is just its text. */
function WebLink({ url, children }: { url: string; children: ReactNode }) {
  const color = useColours().primary;
  if (!isWebAddress(url)) return <Text>{children}</Text>;
  return (
    <Text
      {...pressProps(() => void openWebPage(url).catch(reportFailure))}
      style={{ color, textDecorationLine: 'underline' }}
    >
      {children}
    </Text>
  );
}

const heading =
  (level: number): RenderFunction =>
  // eslint-disable-next-line react/display-name -- A render rule, not a component.
  (node, children, _parents, styles) => (
    <Text
      key={node.key}
      role="heading"
      aria-level={2}
      style={[styles.textgroup, styles[`heading${level}`]]}
    >
      {children}
    </Text>
  );

const link: RenderFunction = (node, children) => (
  <WebLink key={node.key} url={node.attributes.href}>
    {children}
  </WebLink>
);

/** The parser gives a table's cell its column's alignment as CSS. */
function alignmentOf(cell?: ASTNode) {
  const side = /center|right/.exec(cell?.attributes?.style ?? '')?.[0];
  return side && { textAlign: side };
}

/** Text takes its style from the text around it, where the library would copy it to each leaf. */
export const markdownRules: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading(level)])),
  text: (node) => node.content,
  textgroup: (node, children, [parent], styles) => (
    <Text
      key={node.key}
      style={
        !parent?.type.startsWith('heading') && [
          styles.textgroup,
          parent?.type === 'th' && styles.strong,
          alignmentOf(parent),
        ]
      }
    >
      {children}
    </Text>
  ),
  code_inline: (node, _children, _parents, styles) => (
    <Text key={node.key} style={styles.code_inline}>
      {node.content}
    </Text>
  ),
  link,
  wikilink: (node) => (
    <NoteLink key={node.key} target={node.attributes.target}>
      {node.content}
    </NoteLink>
  ),
  // Never loaded: that would tell its server that the note was read.
  picture: (node) => (
    <WebLink key={node.key} url={node.attributes.src}>
      {`Image: ${node.content || node.attributes.src}`}
    </WebLink>
  ),
  table: (node, children, _parents, styles) => (
    <ScrollView key={node.key} horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View style={styles.table}>{children}</View>
    </ScrollView>
  ),
};
