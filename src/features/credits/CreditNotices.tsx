import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToday } from '@/data/useToday';
import { canSplitPoints, createDuplicateCheck } from '@/domain/credits';
import { findCycle } from '@/domain/cycle';
import type { CreditEntry, Person } from '@/domain/models';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

import type { CreditFormControls } from './creditFormValues';

interface CreditNoticesProps {
  form: CreditFormControls;
  person: Person;
  isEditing: boolean;
  otherEntries: readonly CreditEntry[];
}

/** Notices that do not block saving. */
export function CreditNotices({
  form,
  person,
  isEditing,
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
      {!isEditing && canSplitPoints(Number(points)) && (
        <Banner tone="primary" icon={Layers} message={t('split.offer', { points })} />
      )}
      {isOutsideCycles && <Banner icon={CalendarOff} message={t('outsideCycle')} />}
      {isDuplicate && <Banner icon={Copy} message={t('duplicate')} />}
    </>
  );
}
