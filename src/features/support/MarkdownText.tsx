import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { isAllowedLink } from '@/domain/links';

import { InlineLink } from './InlineLink';
import { RemoteImage } from './RemoteImage';
import { useMarkdownStyles } from './useMarkdownStyles';

// At 320 dp, part of a third column stays visible, which shows that the table scrolls.
const MIN_COLUMN_WIDTH = 128;

// HTML, and any link or image that `validateLink` refuses, stays as the text that was typed.
const markdownParser = new MarkdownIt({ html: false, linkify: true });

markdownParser.validateLink = isAllowedLink;

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </Text>
);

const renderLink: RenderFunction = (node, children) => (
  <InlineLink key={node.key} url={node.attributes.href}>
    {children}
  </InlineLink>
);

const RENDER_RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  link: renderLink,

  // A link around an image: the image has its own button, so the address is shown under it.
  blocklink: (node, children, _parents, styles) => (
    <View key={node.key}>
      {children}
      <Text style={styles.link}>
        <InlineLink url={node.attributes.href}>{node.attributes.href}</InlineLink>
      </Text>
    </View>
  ),

  image: ({ key, attributes }) => (
    <RemoteImage key={key} url={attributes.src} description={attributes.alt} />
  ),

  textgroup: (node, children) => (
    <Text key={node.key} selectable maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  ),

  // The library's own rule gives bullets to a numbered list that is nested in a bulleted one.
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.listMarker}>
        {list?.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•'}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),

  table: (node, children, _parents, styles) => {
    const headerRow = node.children[0]?.children[0];
    const width = (headerRow?.children.length ?? 1) * MIN_COLUMN_WIDTH;

    return (
      <ScrollView key={node.key} horizontal tabIndex={0} contentContainerStyle={styles.tableScroll}>
        <View style={[styles.table, { width }]}>{children}</View>
      </ScrollView>
    );
  },
};

export function MarkdownText({ source }: { source: string }): ReactElement {
  const styles = useMarkdownStyles();

  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES} style={styles} mergeStyle={false}>
      {source}
    </Markdown>
  );
}
