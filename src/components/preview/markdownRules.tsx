import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { isWebAddress } from '../../domain/preview/markdown';
import { TextLink } from '../tasks/TextLink';
import { useTextLink } from '../tasks/useTextLink';

function Link({ children, ...target }: { note?: string; url?: string; children: ReactNode }) {
  const { unresolved, follow } = useTextLink(target);
  // Text answers a click, but Enter only when it is a real anchor.
  const keys = { onKeyDown: ({ key }: { key: string }) => key === 'Enter' && follow() };
  return (
    <TextLink
      followable
      {...target}
      {...keys}
      aria-label={unresolved ? `${children} (unresolved)` : undefined}
    >
      {children}
    </TextLink>
  );
}

/** Only http and https open; any other address is just its text. */
function WebLink({ url, children }: { url: string; children: ReactNode }) {
  return isWebAddress(url) ? <Link url={url}>{children}</Link> : <Text>{children}</Text>;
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
    <Link key={node.key} note={node.attributes.target}>
      {node.content}
    </Link>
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
