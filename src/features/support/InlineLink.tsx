import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text } from 'react-native';

import { useToast } from '@/components/ui/useToast';

/** A link within running text. It opens in the browser or the mail app. */
export function InlineLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('support');
  const showToast = useToast();

  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('linkFailed'), tone: 'danger' }));
  }

  return (
    <Text role="link" onPress={openLink} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
