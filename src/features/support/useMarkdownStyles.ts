import { Platform, type TextStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const READING_LINE_HEIGHT = 25;
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The keys, except those in camel case, are the node types of react-native-markdown-display. */
export const useMarkdownStyles = createThemedStyles(
  ({ colors, tones, radii, spacing, typography }) => {
    const readingText = { ...typography.input, lineHeight: READING_LINE_HEIGHT };
    const majorHeading = { ...typography.section, marginTop: spacing.md };
    const minorHeading = { ...typography.button, marginTop: spacing.sm };
    const tableCell = {
      flex: 1,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      paddingVertical: 10,
    };
    const codeBlock: TextStyle = {
      ...typography.caption,
      fontFamily: MONOSPACE_FONT,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.neutral.tint,
      overflow: 'hidden',
    };

    return {
      body: { ...readingText, color: colors.text, gap: spacing.md, paddingBottom: spacing.md },
      paragraph: { gap: spacing.xs },
      hardbreak: { height: 0 },
      heading1: { ...typography.heading, marginTop: spacing.md },
      heading2: majorHeading,
      heading3: minorHeading,
      heading4: minorHeading,
      heading5: minorHeading,
      heading6: minorHeading,
      strong: { fontWeight: '700' },
      link: { color: colors.primary, textDecorationLine: 'underline' },
      hr: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.cardBorder },
      blockquote: {
        ...typography.body,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.control,
        backgroundColor: tones.primary.tint,
      },
      bullet_list: { gap: spacing.sm },
      ordered_list: { gap: spacing.sm },
      list_item: { flexDirection: 'row', gap: spacing.sm },
      listMarker: {
        ...readingText,
        minWidth: spacing.xl,
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
        color: colors.primary,
      },
      listContent: { flex: 1, gap: spacing.sm },
      code_inline: { fontFamily: MONOSPACE_FONT, backgroundColor: tones.neutral.tint },
      code_block: codeBlock,
      fence: codeBlock,
      tableScroll: { flexGrow: 1 },
      table: {
        flexGrow: 1,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        borderRadius: radii.control,
        backgroundColor: colors.card,
        overflow: 'hidden',
      },
      thead: { backgroundColor: tones.neutral.tint },
      tr: { flexDirection: 'row' },
      th: { ...typography.label, ...tableCell },
      td: { ...typography.body, ...tableCell, borderTopWidth: 1, borderColor: colors.divider },
    };
  },
);
