import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

// The header does not scroll, so at the largest text sizes it must leave room for the content.
const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderContent {
  title: string;
  /** Text, or a control such as the person switcher. */
  subtitle?: ReactNode;
  actions?: ReactNode;
}

interface ScreenHeaderProps extends ScreenHeaderContent {
  backButton?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  backButton,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      {backButton}
      <Column flex={1}>
        <Text
          role="heading"
          variant={backButton ? 'section' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
