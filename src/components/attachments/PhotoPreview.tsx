import { Image } from 'expo-image';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { PhotoViewer } from './PhotoViewer';

/** A photo that opens full screen. */
export function PhotoPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('viewPhoto')} onPress={openViewer} style={styles.frame}>
        <Image
          source={{ uri }}
          accessibilityLabel={t('photo')}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.image}
        />
        <View style={styles.indicator}>
          <Icon icon={Maximize} size={16} color="onGradient" />
        </View>
      </Touchable>
      {isViewerOpen && <PhotoViewer uri={uri} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.segment,
    backgroundColor: colors.input,
  },
  image: { height: 200 },
  indicator: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
