import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PentadMark } from '@/components/ui/PentadMark';
import { Text } from '@/components/ui/Text';
import type { CourseSummary } from '@/domain/courses';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

export function CourseHeader({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors, sizes, spacing } = useTheme();
  const styles = useStyles();
  const toolbarClearance = useSafeAreaInsets().top + sizes.touchTarget + spacing.xxxl;

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: toolbarClearance }]}
    >
      <View style={styles.mark}>
        <PentadMark size={216} color="onGradient" />
      </View>
      <Text variant="overline" color="onGradientSecondary">
        {t(`kind.${course.kind}`)} · {t('points', { count: course.points })}
      </Text>
      <Text selectable role="heading" variant={getTitleVariant(course.title)} color="onGradient">
        {course.title}
      </Text>
      {course.provider ? <Text color="onGradientSecondary">{course.provider}</Text> : null}
    </LinearGradient>
  );
}

function getTitleVariant(title: string): 'title' | 'heading' | 'section' {
  if (title.length <= 40) {
    return 'title';
  }

  return title.length <= 120 ? 'heading' : 'section';
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  header: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.summary,
    borderBottomRightRadius: radii.summary,
  },
  mark: { position: 'absolute', right: -42, bottom: -54, opacity: 0.14 },
}));
