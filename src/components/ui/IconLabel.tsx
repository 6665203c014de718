import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '@/lib/theme/foregroundColor';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconComponent;
  label: string;
  color?: ForegroundColor;
}

/** A caption with a small icon, such as a row's date or format. */
export function IconLabel({ icon, label, color = 'secondary' }: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start" style={styles.shrinkable}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.shrinkable}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, shrinkable: { flexShrink: 1 } });
