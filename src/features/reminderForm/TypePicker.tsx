import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REMINDER_APPEARANCE } from '@/components/reminders/reminderAppearance';
import { Card } from '@/components/ui/Card';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ReminderType } from '@/domain/models';
import { getDefaultTiming } from '@/domain/reminderPresets';
import { REMINDER_TYPES } from '@/domain/reminders';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import type { ReminderFormApi } from './useReminderForm';

export function TypePicker({ form }: { form: ReminderFormApi }): ReactElement {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { field } = useController({ control: form.control, name: 'type' });

  // Each type starts from its own defaults, so looking through the types is not an edit to discard.
  function selectType(type: ReminderType): void {
    if (type !== field.value) {
      form.reset({ type, timing: getDefaultTiming(type, new Date()), courseId: '' });
    }
  }

  return (
    <Field label={t('form.type')} hint={t(`typeHints.${field.value}`)}>
      <View role="radiogroup" aria-label={t('form.type')} style={styles.grid}>
        {REMINDER_TYPES.map((type) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === field.value}
            onPress={() => selectType(type)}
            style={[styles.option, type === field.value && styles.selectedOption]}
          >
            <Row justify="space-between" align="flex-start">
              <IconTile {...REMINDER_APPEARANCE[type]} size={36} />
              <CheckIndicator isRound isChecked={type === field.value} />
            </Row>
            <Text variant="rowTitle">{t(`types.${type}`)}</Text>
          </Card>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xs },
  option: { flexBasis: '40%', flexGrow: 1 },
  selectedOption: { borderColor: colors.primary },
}));
