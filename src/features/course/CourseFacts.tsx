import Calendar from 'lucide-react-native/icons/calendar';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hash from 'lucide-react-native/icons/hash';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMAT_ICONS } from '@/components/courseAppearance';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenLink } from '@/components/useOpenLink';
import { useToday } from '@/data/useToday';
import { type CourseSummary, getCoursePhase, getRegistrationUrl } from '@/domain/courses';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';

export function CourseFacts({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation('catalog');
  const { formatFullDateRange } = useFormatters();
  const openLink = useOpenLink();
  const phase = getCoursePhase(course, useToday());
  const dates = formatFullDateRange(course.startDate, course.endDate);
  const registrationUrl = getRegistrationUrl(course);

  return (
    <ListGroup>
      <DetailRow
        icon={Calendar}
        label={t('course.dates')}
        value={joinDetails([dates, phase !== 'upcoming' && t(`phase.${phase}`)])}
      />
      <DetailRow
        icon={FORMAT_ICONS[course.format]}
        label={t('course.format')}
        value={joinDetails([t(`format.${course.format}`), course.city])}
      />
      <DetailRow icon={Hash} label={t('course.code')} value={course.code} />
      {course.priceText ? (
        <DetailRow icon={Wallet} label={t('course.price')} value={course.priceText} />
      ) : null}
      {registrationUrl && (
        <DetailRow
          icon={Ticket}
          label={t('course.registration')}
          trailing={
            <TextButton
              isInline
              role="link"
              label={t('course.register')}
              trailingIcon={ExternalLink}
              onPress={() => openLink(registrationUrl)}
            />
          }
        />
      )}
    </ListGroup>
  );
}
