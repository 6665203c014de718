import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSupportBadgeCount } from '@/data/support/useUnreadMarks';
import { spacing } from '@/lib/theme/tokens';

import { ArticleList } from './ArticleList';
import { Inbox } from './Inbox';
import { QuestionList } from './QuestionList';
import { useIsConsultant } from './useIsConsultant';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const isConsultant = useIsConsultant();
  const unreadCount = useSupportBadgeCount();
  const [initialSection] = useState(isConsultant || unreadCount > 0 ? 'threads' : 'articles');
  const { section = initialSection } = useLocalSearchParams<{ section?: string }>();

  const articlesOption = { value: 'articles', label: t('sections.articles') };
  const options = isConsultant
    ? [{ value: 'threads', label: t('sections.inbox') }, articlesOption]
    : [articlesOption, { value: 'threads', label: t('sections.questions') }];

  const action = isConsultant
    ? {
        icon: Plus,
        label: t('editor.newTitle'),
        onPress: () => openForm('/article-editor', 'articles'),
      }
    : {
        icon: SquarePen,
        label: t('ask.action'),
        onPress: () => openForm('/thread/new', 'threads'),
      };
  const ThreadList = isConsultant ? Inbox : QuestionList;

  return (
    <TabScreen
      hasList
      title={t('common:tabs.support')}
      subtitle={t(isConsultant ? 'consultantSubtitle' : 'subtitle')}
      actions={<IconButton variant="primary" {...action} />}
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('sections.label')}
          options={options}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'threads' ? <ThreadList /> : <ArticleList />}
    </TabScreen>
  );
}

/** Also selects the section that will list the form's result. */
function openForm(href: string, section: string): void {
  router.setParams({ section });
  router.navigate(href);
}

const styles = StyleSheet.create({
  sections: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
