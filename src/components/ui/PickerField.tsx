import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText?: string;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a value and opens the caller's picker. */
export function PickerField({
  valueText,
  placeholder = '',
  icon = ChevronRight,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText || placeholder;
  const isClearable = onClear !== undefined && Boolean(valueText);

  return (
    <Field {...field}>
      <InputFrame isInvalid={Boolean(field.error)}>
        <Touchable aria-label={`${field.label}: ${text}`} onPress={onPress} style={styles.button}>
          <Text
            variant="input"
            color={valueText ? 'text' : 'secondary'}
            numberOfLines={3}
            style={styles.text}
          >
            {text}
          </Text>
          {!isClearable && <Icon icon={icon} />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('field.clear', { label: field.label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));
