import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ArticleTopic } from '@/domain/models';

/** Starts a question, with `topic` chosen if it is given. */
export function AskCard({ topic }: { topic: ArticleTopic | undefined }): ReactElement {
  const { t } = useTranslation('support');

  return (
    <Card variant="flush">
      <ListRow
        icon={MessagesSquare}
        title={t('ask.title')}
        subtitle={t('ask.message')}
        onPress={() => router.navigate({ pathname: '/thread/new', params: { topic } })}
      />
    </Card>
  );
}
