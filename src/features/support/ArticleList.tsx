import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { useCollection } from '@/data/records/useCollection';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { groupArticles } from '@/domain/articles';
import type { ArticleTopic } from '@/domain/models';
import { ARTICLE_TOPICS } from '@/domain/threads';

import { ArticleRow } from './ArticleRow';
import { AskCard } from './AskCard';
import { useIsConsultant } from './useIsConsultant';

export function ArticleList(): ReactElement {
  const { t } = useTranslation('support');
  const { listedRecords: articles, syncStates } = useCollection('articles');
  const isConsultant = useIsConsultant();
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [selectedTopic, setSelectedTopic] = useState<ArticleTopic>();

  const rows = useMemo(
    () =>
      groupArticles(articles, query)
        .filter(({ topic }) => !selectedTopic || topic === selectedTopic)
        .flatMap((group) =>
          group.articles.map((article, index) => ({
            article,
            syncState: syncStates.get(article.id),
            isFirst: index === 0,
            isLast: index === group.articles.length - 1,
          })),
        ),
    [articles, syncStates, query, selectedTopic],
  );

  function resetFilters(): void {
    setQuery('');
    setSelectedTopic(undefined);
  }

  const filters = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('articles.search')} />
      <ChipRow>
        {[undefined, ...ARTICLE_TOPICS].map((topic) => (
          <Chip
            key={topic ?? 'all'}
            role="radio"
            label={t(topic ? `topics.${topic}` : 'articles.allTopics')}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState =
    articles.length === 0 ? (
      <EmptyState
        icon={BookOpenText}
        title={t('articles.emptyTitle')}
        message={t('articles.emptyMessage')}
        action={
          isConsultant
            ? { label: t('editor.writeFirst'), onPress: () => router.navigate('/article-editor') }
            : undefined
        }
      />
    ) : (
      <NoMatchesState
        title={t('articles.noMatchesTitle')}
        message={t('articles.noMatchesMessage')}
        action={{ label: t('articles.showAll'), onPress: resetFilters }}
      />
    );

  return (
    <ScreenList
      isGrouped
      data={rows}
      keyExtractor={({ article }) => article.id}
      renderItem={({ item }) => <ArticleRow {...item} />}
      refresh={refresh}
      header={
        <>
          <SyncBanner />
          {articles.length > 0 && filters}
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={isConsultant ? undefined : <AskCard topic={selectedTopic} />}
    />
  );
}
