import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useToday } from '@/data/useToday';
import { COURSE_KINDS } from '@/domain/courses';
import { INTEGER_RANGES, MAX_LENGTHS } from '@/domain/fieldLimits';
import { collapseWhitespace } from '@/domain/text';

import type { CreditFormValues, ValidCreditFormValues } from './creditFormValues';

/** The schema accepts a whole course's points, because the form can record them in parts. */
export function useCreditSchema(): z.ZodType<ValidCreditFormValues, CreditFormValues> {
  const { t } = useTranslation('credits');
  const { createTextSchema, createIntegerSchema, createPastDateSchema } = useFieldSchemas();
  const today = useToday();

  return z.object({
    title: createTextSchema(MAX_LENGTHS.title, t('errors.titleRequired')).overwrite(
      collapseWhitespace,
    ),
    kind: z.enum(COURSE_KINDS),
    points: createIntegerSchema(INTEGER_RANGES.coursePoints, t('errors.pointsRange')),
    completedOn: createPastDateSchema(today),
    courseId: z.string().nullable(),
    certificateUri: z.string().nullable(),
    provider: createTextSchema(MAX_LENGTHS.provider),
    documentNumber: createTextSchema(MAX_LENGTHS.documentNumber),
    queuedFileUris: z.array(z.string()),
    photoNumber: z.number(),
  });
}
