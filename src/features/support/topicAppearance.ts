import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { IconComponent } from '@/components/ui/Icon';
import type { ThreadTopic } from '@/domain/models';
import type { Tone } from '@/lib/theme/palettes';

export const TOPIC_APPEARANCES: Record<ThreadTopic, { icon: IconComponent; tone: Tone }> = {
  requirements: { icon: ClipboardCheck, tone: 'primary' },
  procedure: { icon: Route, tone: 'success' },
  types: { icon: Layers, tone: 'event' },
  orders: { icon: ScrollText, tone: 'warning' },
  other: { icon: MessageCircle, tone: 'neutral' },
};
