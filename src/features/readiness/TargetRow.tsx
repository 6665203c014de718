import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { calculateShortfall } from '@/domain/progress';
import { spacing } from '@/lib/theme/tokens';

interface TargetRowProps {
  icon: IconComponent;
  title: string;
  earnedPoints: number;
  target: number;
  /** Offered until the target is met. */
  action: ButtonAction;
}

export function TargetRow({
  icon,
  title,
  earnedPoints,
  target,
  action,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation('readiness');
  const shortfall = calculateShortfall(target, earnedPoints);

  if (shortfall === 0) {
    return (
      <ListRow
        icon={Check}
        tone="success"
        title={title}
        subtitle={t('checklist.met', { earnedPoints, target })}
      />
    );
  }

  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={t('checklist.short', { earnedPoints, target, shortfall })}
      onPress={action.onPress}
    >
      <View style={styles.bar}>
        <ProgressBar value={earnedPoints} max={target} tone="warning" />
      </View>
      <Text variant="link" color="primary">
        {action.label}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
