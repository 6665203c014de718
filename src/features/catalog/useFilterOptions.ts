import { useTranslation } from 'react-i18next';

import { FORMAT_ICONS, KIND_APPEARANCE } from '@/components/courseAppearance';
import type { Option } from '@/components/ui/OptionList';
import { useSpecialtyOptions } from '@/components/useSpecialtyOptions';
import { COURSE_FORMATS, COURSE_KINDS } from '@/domain/courses';
import { POINT_RANGES, type PointRangeName } from '@/domain/courseSearch';
import type { CourseFormat, CourseKind } from '@/domain/models';

interface FilterOptions {
  specialties: Option[];
  formats: Option<CourseFormat>[];
  kinds: Option<CourseKind>[];
  pointRanges: Option<PointRangeName>[];
}

export function useFilterOptions(): FilterOptions {
  const { t } = useTranslation(['catalog', 'common']);
  const specialtyOptions = useSpecialtyOptions();

  function formatPointRange(name: PointRangeName): string {
    const range = POINT_RANGES[name];

    return t(Number.isFinite(range.maximum) ? 'filters.pointRange' : 'filters.pointsFrom', range);
  }

  return {
    specialties: specialtyOptions.map((option) => ({
      ...option,
      description: t(`common:education.${option.educationLevel}`),
    })),
    formats: COURSE_FORMATS.map((value) => ({
      value,
      label: t(`format.${value}`),
      icon: FORMAT_ICONS[value],
    })),
    kinds: COURSE_KINDS.map((value) => ({
      value,
      label: t(`common:kind.${value}`),
      description: t(`filters.kindDescription.${value}`),
      ...KIND_APPEARANCE[value],
    })),
    pointRanges: (Object.keys(POINT_RANGES) as PointRangeName[]).map((value) => ({
      value,
      label: formatPointRange(value),
    })),
  };
}
