import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCourseReminderAction } from '@/components/reminders/useCourseReminderAction';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { CourseSummary } from '@/domain/courses';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

const OPAQUE_SCROLL_OFFSET = 24;

interface CourseToolbarProps {
  course: CourseSummary;
  personId: string | undefined;
  scrollOffset: SharedValue<number>;
}

/** Stays over the header, and gains a background as the content scrolls under it. */
export function CourseToolbar({
  course,
  personId,
  scrollOffset,
}: CourseToolbarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const reminderAction = useCourseReminderAction(course, personId);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / OPAQUE_SCROLL_OFFSET),
  }));

  return (
    <Row justify="space-between" style={[styles.toolbar, { paddingTop: top + spacing.md }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <BackButton variant="onGradient" fallbackHref="/catalog" />
      {reminderAction && <Button variant="onGradient" size="compact" {...reminderAction} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.gradientStart,
  },
}));
