import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useOpenLink } from '@/components/useOpenLink';

/** A link within running text. It opens in the browser or the mail app. */
export function InlineLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const openLink = useOpenLink();

  return (
    <Text role="link" onPress={() => openLink(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
