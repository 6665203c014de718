import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonStatusBadge } from '@/components/PersonStatusBadge';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/components/ui/useSheet';
import { AT_RISK_DAYS_LEFT, PERSON_STATUSES } from '@/domain/personStatus';
import { spacing } from '@/lib/theme/tokens';

export function StatusRulesButton(): ReactElement {
  const { t } = useTranslation('staff');
  const sheet = useSheet();

  return (
    <View style={styles.container}>
      <IconButton
        icon={Info}
        variant="plain"
        color="secondary"
        label={t('rules.title')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('rules.title')}>
        <Text color="secondary">{t('rules.expected')}</Text>
        {PERSON_STATUSES.map((status) => (
          <Column key={status} gap="xs" align="flex-start">
            <PersonStatusBadge status={status} />
            <Text>{t(`rules.${status}`, { dayCount: AT_RISK_DAYS_LEFT })}</Text>
          </Column>
        ))}
      </Sheet>
    </View>
  );
}

// The touch target overflows its line, so that the heading keeps its height.
const styles = StyleSheet.create({ container: { margin: -spacing.md } });
