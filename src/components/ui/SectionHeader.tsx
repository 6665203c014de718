import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import type { ButtonAction } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'overline';
  /** Secondary text after the title. */
  detail?: string;
  /** A control after the title. */
  accessory?: ReactNode;
  action?: ButtonAction;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'section',
  detail,
  accessory,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Row wrap style={styles.shrinkable}>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'secondary' : 'text'}
          style={styles.shrinkable}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary" style={styles.shrinkable}>
            {detail}
          </Text>
        ) : null}
        {accessory}
      </Row>
      {action && <TextButton isInline {...action} />}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingTop: spacing.xs },
  shrinkable: { flexShrink: 1 },
}));
