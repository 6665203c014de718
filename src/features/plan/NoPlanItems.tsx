import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

export function NoPlanItems(): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();

  return (
    <View style={styles.outline}>
      <ListRow
        icon={CalendarPlus}
        tone="neutral"
        title={t('items.emptyTitle')}
        subtitle={t('items.emptyMessage')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: radii.card,
  },
}));
