import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

const SHADOW_EXTENT = 16;
const CARD_OVERFLOW = 48;

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row of a group in a virtualized list. Each row draws a clipped slice of a taller card, so that the borders and
 * shadows of adjacent rows join.
 */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <View>
      <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
        <Card
          variant="flush"
          style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}
        />
      </View>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SHADOW_EXTENT,
    right: -SHADOW_EXTENT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  firstClip: { top: -SHADOW_EXTENT },
  lastClip: { bottom: -SHADOW_EXTENT },
  card: {
    position: 'absolute',
    top: -CARD_OVERFLOW,
    bottom: -CARD_OVERFLOW,
    left: SHADOW_EXTENT,
    right: SHADOW_EXTENT,
  },
  firstCard: { top: SHADOW_EXTENT },
  lastCard: { bottom: SHADOW_EXTENT },
});
