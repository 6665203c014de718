import type { UseFormReturn } from 'react-hook-form';

import type { CreditDraft } from '@/domain/credits';
import type { CourseKind } from '@/domain/models';

export interface CreditFormValues {
  title: string;
  kind: CourseKind;
  points: string;
  completedOn: string;
  courseId: string | null;
  certificateUri: string | null;
  provider: string;
  documentNumber: string;
  /** The photos that were picked together with the certificate and still need their own entry. */
  queuedFileUris: string[];
  /** The certificate's position among the photos that were picked together, from 1. */
  photoNumber: number;
}

export type ValidCreditFormValues = Omit<CreditFormValues, 'points'> & { points: number };

export type CreditFormControls = UseFormReturn<CreditFormValues, unknown, ValidCreditFormValues>;

export function buildFormValues(credit: Partial<CreditDraft>): CreditFormValues {
  return {
    title: credit.title ?? '',
    kind: credit.kind ?? 'program',
    points: String(credit.points ?? ''),
    completedOn: credit.completedOn ?? '',
    courseId: credit.courseId ?? null,
    certificateUri: credit.certificateUri ?? null,
    provider: credit.provider ?? '',
    documentNumber: credit.documentNumber ?? '',
    queuedFileUris: [],
    photoNumber: 1,
  };
}

/** The date starts empty: with a default, an old certificate could silently get the wrong year. */
export function buildNextFormValues(values: CreditFormValues): CreditFormValues {
  const [certificateUri, ...queuedFileUris] = values.queuedFileUris;

  return {
    ...buildFormValues({ kind: values.kind, certificateUri }),
    queuedFileUris,
    photoNumber: certificateUri ? values.photoNumber + 1 : 1,
  };
}
