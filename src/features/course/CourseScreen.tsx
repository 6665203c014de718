import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { CatalogDownloadBanner } from '@/components/CatalogDownloadBanner';
import { CatalogPlaceholder } from '@/components/CatalogPlaceholder';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useCatalog, useCourse } from '@/data/catalog/useCatalog';
import type { CourseSummary } from '@/domain/courses';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { CourseActions } from './CourseActions';
import { CourseDescription } from './CourseDescription';
import { CourseFacts } from './CourseFacts';
import { CourseHeader } from './CourseHeader';
import { CourseRelevance } from './CourseRelevance';
import { CourseSpecialties } from './CourseSpecialties';
import { CourseToolbar } from './CourseToolbar';

export function CourseScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isComplete } = useCatalog();
  const course = useCourse(id);

  if (course) {
    return <CourseContent course={course} />;
  }
  if (isComplete) {
    return <NotFoundScreen />;
  }

  return (
    <StackScreen title={t('course.title')} fallbackHref="/catalog">
      <CatalogDownloadBanner />
      <CatalogPlaceholder rowCount={3} />
    </StackScreen>
  );
}

function CourseContent({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation('catalog');
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const person = useActivePerson();
  const { sizes } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isHeaderFullWidth = useWindowDimensions().width <= sizes.maxContentWidth;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Screen hasTopInset={false}>
      {isFocused && isHeaderFullWidth && <StatusBar style="light" />}
      <CourseToolbar course={course} personId={person?.id} scrollOffset={scrollOffset} />

      <Animated.ScrollView
        {...scrollProps}
        bounces={false}
        onScroll={handleScroll}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <CourseHeader course={course} />
        <Column gap="md" style={contentContainerStyle}>
          {course.status === 'archived' && (
            <Banner icon={Archive} title={t('archived')} message={t('course.archivedMessage')} />
          )}
          {person && <CourseRelevance course={course} person={person} />}
          <CourseFacts course={course} />
          <CourseDescription course={course} />
          <CourseSpecialties course={course} personSpecialtyId={person?.specialtyId} />
        </Column>
      </Animated.ScrollView>

      {person && <CourseActions course={course} person={person} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The toolbar's light controls lie over the scroll view, so its own colour is the header's.
  scrollView: { backgroundColor: colors.gradientStart },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
