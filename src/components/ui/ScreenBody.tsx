import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Column } from './Column';
import { type PullToRefresh, useScrollProps } from './useScrollProps';

export interface ScreenBodyProps {
  /** Omits scrolling and padding, for content that has its own list. Pass `refresh` to that list. */
  hasList?: boolean;
  refresh?: PullToRefresh;
  children: ReactNode;
}

export function ScreenBody({ hasList, refresh, children }: ScreenBodyProps): ReactElement {
  const scrollProps = useScrollProps(refresh);

  if (hasList) {
    return <Column flex={1}>{children}</Column>;
  }

  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
