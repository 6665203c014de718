import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/palettes';
import { spacing } from '@/lib/theme/tokens';

import type { ButtonAction } from './Button';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './useSheet';

export interface SheetAction extends ButtonAction {
  icon: IconComponent;
  tone?: Tone;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Content above the actions. */
  children?: ReactNode;
}

/** A menu of actions. Choosing one closes the sheet. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <View style={styles.list}>
        {actions.map(({ label, description, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } });
