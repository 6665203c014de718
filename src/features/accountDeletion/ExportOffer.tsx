import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCollection } from '@/data/records/useCollection';

export function ExportOffer(): ReactElement | null {
  const { t } = useTranslation('settings');
  const personCount = useCollection('people').records.length;

  if (personCount === 0) {
    return null;
  }

  return (
    <Card variant="summary">
      <Row gap="md" align="flex-start">
        <IconTile icon={FileArchive} size={48} />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="section">
            {t('deletion.export.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t(personCount > 1 ? 'deletion.export.staffMessage' : 'deletion.export.message')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tinted"
        size="compact"
        label={t('deletion.export.action')}
        onPress={() => router.navigate('/portfolio')}
      />
    </Card>
  );
}
