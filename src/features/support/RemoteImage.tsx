import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const PLACEHOLDER_ASPECT_RATIO = 16 / 9;

interface RemoteImageProps {
  url: string;
  description: string;
}

/** Loads only when tapped, because the request tells another site who is reading the article. */
export function RemoteImage({ url, description }: RemoteImageProps): ReactElement {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const [status, setStatus] = useState<'hidden' | 'shown' | 'failed'>('hidden');
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  const label = description || t('articles.image');

  if (status !== 'shown') {
    return (
      <Card variant="flush">
        <ListRow
          icon={ImageIcon}
          tone={status === 'failed' ? 'danger' : 'neutral'}
          title={label}
          subtitle={t(status === 'failed' ? 'articles.imageFailed' : 'articles.imageHidden')}
          hasChevron={false}
          onPress={() => setStatus('shown')}
        />
      </Card>
    );
  }

  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={label}
      source={url}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setStatus('failed')}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  image: { width: '100%', borderRadius: radii.control, backgroundColor: colors.track },
}));
