import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToday } from '@/data/useToday';
import { findCycle } from '@/domain/cycle';
import { createDuplicateCheck } from '@/domain/duplicateCredits';
import type { CreditEntry, Person } from '@/domain/models';
import { canSplitPoints, formatSplitPoints } from '@/domain/splitGroups';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

import type { CreditFormControls } from './creditFormValues';

interface CreditNoticesProps {
  form: CreditFormControls;
  person: Person;
  isSplit: boolean;
  otherEntries: readonly CreditEntry[];
}

/** Notices that do not block saving. */
export function CreditNotices({
  form,
  person,
  isSplit,
  otherEntries,
}: CreditNoticesProps): ReactElement {
  const { t } = useTranslation('credits');
  const today = useToday();
  const checkDuplicate = useMemo(() => createDuplicateCheck(otherEntries), [otherEntries]);
  const [title, points, completedOn] = useWatch({
    control: form.control,
    name: ['title', 'points', 'completedOn'],
  });

  const date = parseTypedDate(completedOn);
  const isOutsideCycles = date !== null && date <= today && !findCycle(person, date);
  const isDuplicate = checkDuplicate({
    personId: person.id,
    title,
    completedOn,
    points: Number(points),
  });

  useAnnouncement(isOutsideCycles ? t('outsideCycle') : undefined);
  useAnnouncement(isDuplicate ? t('duplicate') : undefined);

  return (
    <>
      {canSplitPoints(Number(points)) && (
        <Banner
          tone="primary"
          icon={Layers}
          message={t(isSplit ? 'split.stored' : 'split.offer', {
            points,
            parts: formatSplitPoints(Number(points)),
          })}
        />
      )}
      {isOutsideCycles && <Banner icon={CalendarOff} message={t('outsideCycle')} />}
      {isDuplicate && <Banner icon={Copy} message={t('duplicate')} />}
    </>
  );
}
