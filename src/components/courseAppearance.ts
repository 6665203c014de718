import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import Monitor from 'lucide-react-native/icons/monitor';
import Presentation from 'lucide-react-native/icons/presentation';
import Shuffle from 'lucide-react-native/icons/shuffle';

import type { IconComponent } from '@/components/ui/Icon';
import type { CourseFormat, CourseKind } from '@/domain/models';
import type { Tone } from '@/lib/theme/palettes';

export const KIND_APPEARANCE: Record<CourseKind, { icon: IconComponent; tone: Tone }> = {
  program: { icon: GraduationCap, tone: 'primary' },
  event: { icon: Presentation, tone: 'event' },
};

export const FORMAT_ICONS: Record<CourseFormat, IconComponent> = {
  online: Monitor,
  inPerson: MapPin,
  mixed: Shuffle,
};
