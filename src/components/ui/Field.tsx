import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from './IconLabel';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control, and the hint or error under it. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="overline" color="secondary">
        {isOptional ? t('field.optional', { label }) : label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert">
          <IconLabel icon={CircleAlert} label={error} color="danger" />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
