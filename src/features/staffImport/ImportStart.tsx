import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportKind, MAX_IMPORT_FILE_MB } from '@/api/imports';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useCollection } from '@/data/records/useCollection';
import { useIsOnline } from '@/data/sync/useIsOnline';

import { TemplateButton } from './TemplateButton';

const COLUMN_GROUPS = ['required', 'optional'] as const;

interface ImportStartProps {
  title: string;
  kind: ImportKind;
  onChooseFile: () => void;
}

export function ImportStart({ title, kind, onChooseFile }: ImportStartProps): ReactElement {
  const { t } = useTranslation(['staffImport', 'sync']);
  const isOnline = useIsOnline();
  const hasFailedWrites = useHasFailedWrites(kind);

  return (
    <StackScreen
      title={title}
      fallbackHref="/staff"
      footer={
        <Button
          label={t('chooseFile')}
          isDisabled={!isOnline || hasFailedWrites}
          onPress={onChooseFile}
        />
      }
    >
      {!isOnline && (
        <Banner icon={CloudOff} title={t('sync:banner.offline')} message={t('offline')} />
      )}
      {hasFailedWrites && (
        <Banner
          tone="danger"
          message={t('failedWrites')}
          actions={[{ label: t('sync:banner.review'), onPress: () => router.navigate('/sync') }]}
        />
      )}

      <Card variant="summary">
        <Row gap="md">
          <IconTile icon={FileSpreadsheet} tone="success" />
          <Column flex={1}>
            <Text variant="section">{t(`${kind}.heading`)}</Text>
            <Text variant="caption" color="secondary">
              {t('formats', { megabytes: MAX_IMPORT_FILE_MB })}
            </Text>
          </Column>
        </Row>
        <Divider />
        {COLUMN_GROUPS.map((group) => (
          <Column key={group} gap="xs">
            <Text variant="overline" color="secondary">
              {t(`columnGroups.${group}`)}
            </Text>
            <Text>{t(`${kind}.${group}`)}</Text>
          </Column>
        ))}
        <TemplateButton kind={kind} />
      </Card>

      <ListGroup>
        <ListRow icon={Eye} title={t('previewFirst.title')} subtitle={t('previewFirst.message')} />
        <ListRow icon={RefreshCw} title={t('noDuplicates')} subtitle={t(`${kind}.matching`)} />
      </ListGroup>
    </StackScreen>
  );
}

/** A Failed record may still be sent again or discarded, so a row cannot be matched against it. */
function useHasFailedWrites(kind: ImportKind): boolean {
  const personStates = useCollection('people').syncStates.values();
  const recordStates = useCollection(kind).syncStates.values();

  return [...personStates, ...recordStates].some(({ status }) => status === 'failed');
}
