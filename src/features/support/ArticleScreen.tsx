import { router, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCollection } from '@/data/records/useCollection';

import { ArticleContent } from './ArticleContent';
import { AskCard } from './AskCard';
import { ARTICLES_HREF } from './supportHrefs';
import { useIsConsultant } from './useIsConsultant';

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation(['support', 'sync']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { listedRecords, syncStates } = useCollection('articles');
  const isConsultant = useIsConsultant();
  const article = listedRecords.find((candidate) => candidate.id === id);
  const syncState = syncStates.get(id);

  function openEditor(): void {
    router.navigate(`/article-editor?id=${id}`);
  }

  if (!article) {
    return <NotFoundScreen />;
  }

  return (
    <StackScreen
      title={t(`topics.${article.topic}`)}
      subtitle={syncState && t(`sync:${syncState.status}`)}
      fallbackHref={ARTICLES_HREF}
      actions={
        isConsultant && (
          <IconButton icon={Pencil} label={t('editor.editTitle')} onPress={openEditor} />
        )
      }
    >
      {syncState?.status === 'failed' && (
        <FailedWriteNotice write={syncState.write} onEdit={openEditor} />
      )}
      {article.isDraft && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          title={t('draft')}
          message={t('articles.draftNotice')}
        />
      )}
      <ArticleContent article={article} />
      {!isConsultant && <AskCard topic={article.topic} />}
    </StackScreen>
  );
}
