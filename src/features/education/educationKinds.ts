import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import type { IconComponent } from '@/components/ui/Icon';
import type { EducationKind } from '@/domain/models';
import type { Tone } from '@/lib/theme/palettes';

export const EDUCATION_KINDS = ['diploma', 'certification', 'retraining'] as const;

export const EDUCATION_APPEARANCE: Record<EducationKind, { icon: IconComponent; tone: Tone }> = {
  diploma: { icon: GraduationCap, tone: 'primary' },
  certification: { icon: Award, tone: 'success' },
  retraining: { icon: BookOpen, tone: 'event' },
};
