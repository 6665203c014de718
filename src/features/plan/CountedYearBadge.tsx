import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useCountedYearLabel } from '@/components/useCountedYearLabel';
import type { CourseSummary } from '@/domain/courses';
import type { CycleProgress } from '@/domain/progress';

interface CountedYearBadgeProps {
  course: CourseSummary;
  progress: CycleProgress;
}

/** Shows nothing for a course that ends in the current cycle year. */
export function CountedYearBadge({ course, progress }: CountedYearBadgeProps): ReactElement | null {
  const label = useCountedYearLabel(course.endDate, progress);

  return label ? <Badge label={label} tone="warning" /> : null;
}
