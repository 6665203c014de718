import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  icon?: IconComponent;
  label: string;
  value?: string;
  trailing?: ReactNode;
}

/** A label and its value in a ListGroup. A long value moves under the label. */
export function DetailRow({ icon, label, value, trailing }: DetailRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon icon={icon} size={18} color="primary" />}
      <Row wrap flex={1} gap="md" justify="space-between">
        <Text color="secondary" style={styles.shrinkable}>
          {label}
        </Text>
        {value ? (
          <Text variant="rowTitle" style={styles.shrinkable}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  shrinkable: { flexShrink: 1 },
}));
