import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

/** For a render error or unreadable device storage. It needs no router and no account. */
export function FatalErrorScreen({ retry }: { retry: () => void }): ReactElement {
  const { t } = useTranslation('errors');
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <ErrorState title={t('fatal.title')} message={t('fatal.message')} onRetry={retry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
