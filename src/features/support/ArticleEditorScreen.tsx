import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormRecord } from '@/data/records/useFormRecord';

import { ArticleEditor } from './ArticleEditor';
import { useIsConsultant } from './useIsConsultant';

export function ArticleEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const article = useFormRecord('articles', id);
  const isConsultant = useIsConsultant();

  return isConsultant && (article || !id) ? (
    <ArticleEditor article={article} />
  ) : (
    <NotFoundScreen />
  );
}
