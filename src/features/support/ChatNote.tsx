import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

/** A remark between messages that has no author. */
export function ChatNote({ text }: { text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <Text variant="caption" color="secondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, radii, spacing }) => ({
  note: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
}));
