import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useCycleDescription } from '@/components/useCycleDescription';
import type { DateString } from '@/domain/dates';

import type { PersonForm } from './usePersonForm';

interface CyclePreviewProps {
  form: PersonForm;
  cycleStart: DateString;
}

export function CyclePreview({ form, cycleStart }: CyclePreviewProps): ReactElement {
  const { t } = useTranslation('person');
  const { text, isActive } = useCycleDescription(cycleStart);
  const targets = useWatch({
    control: form.control,
    name: ['yearlyTarget', 'cycleTarget', 'programTarget'],
  });
  const [yearlyTarget, cycleTarget, programTarget] = targets;
  const hasAllTargets = targets.every((target) => /^\d+$/.test(target));

  return (
    <Banner
      tone={isActive ? 'primary' : 'warning'}
      icon={CalendarRange}
      title={text}
      message={
        hasAllTargets
          ? t('targets.summary', { yearlyTarget, cycleTarget, programTarget })
          : undefined
      }
    />
  );
}
