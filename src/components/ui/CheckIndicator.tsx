import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Icon } from './Icon';

interface CheckIndicatorProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The box or circle of a row that is itself a checkbox or radio button. */
export function CheckIndicator({ isChecked, isRound }: CheckIndicatorProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
