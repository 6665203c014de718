import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SyncState } from '@/data/queue/queuedWrite';
import type { Article } from '@/domain/models';
import { spacing } from '@/lib/theme/tokens';

import { TOPIC_APPEARANCES } from './topicAppearance';
import { useArticleCaption } from './useArticleCaption';

interface ArticleRowProps {
  article: Article;
  syncState: SyncState | undefined;
  /** The first row of a topic also shows the topic's name. */
  isFirst: boolean;
  isLast: boolean;
}

export function ArticleRow({ article, syncState, isFirst, isLast }: ArticleRowProps): ReactElement {
  const { t } = useTranslation('support');
  const caption = useArticleCaption(article);

  return (
    <Column gap="sm" style={isLast && styles.lastRow}>
      {isFirst && <SectionHeader variant="overline" title={t(`topics.${article.topic}`)} />}
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          {...TOPIC_APPEARANCES[article.topic]}
          title={article.title}
          subtitle={caption}
          onPress={() => router.navigate(`/article/${article.id}`)}
        >
          {(article.isDraft || syncState) && (
            <Row>
              {article.isDraft && <Badge label={t('draft')} />}
              <SyncBadge state={syncState} />
            </Row>
          )}
        </ListRow>
      </ListGroupItem>
    </Column>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.lg } });
