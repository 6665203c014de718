import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Target from 'lucide-react-native/icons/target';

import type { IconComponent } from '@/components/ui/Icon';
import type { ReminderType } from '@/domain/models';
import type { Tone } from '@/lib/theme/palettes';

export const REMINDER_APPEARANCE: Record<ReminderType, { icon: IconComponent; tone: Tone }> = {
  points: { icon: Target, tone: 'primary' },
  periodicStudy: { icon: BookOpen, tone: 'event' },
  break: { icon: Coffee, tone: 'success' },
  upcomingCourse: { icon: CalendarClock, tone: 'warning' },
};
