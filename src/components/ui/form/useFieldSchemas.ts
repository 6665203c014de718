import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { countCodePoints } from '@/lib/countCodePoints';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

export interface FieldSchemas {
  /** Trimmed text. It may be empty unless `requiredMessage` is given. */
  createTextSchema: (maxLength: number, requiredMessage?: string) => z.ZodString;
  /** Typed digits, parsed to a number within `range`. */
  createIntegerSchema: (
    range: { minimum: number; maximum: number },
    message?: string,
  ) => z.ZodType<number, string>;
  /** A DateField's value. Refinements added to it run only for a valid `YYYY-MM-DD` date. */
  createDateSchema: () => z.ZodString;
  /** A date that is not after `today`. */
  createPastDateSchema: (today: string) => z.ZodString;
}

/** Builders of zod schemas for the common fields, with messages in the current language. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();

  function createDateSchema(): z.ZodString {
    return z
      .string()
      .trim()
      .min(1, { error: t('date.required'), abort: true })
      .refine((text) => parseTypedDate(text) === text, { error: t('date.invalid'), abort: true });
  }

  return {
    createTextSchema: (maxLength, requiredMessage) =>
      z
        .string()
        .trim()
        .min(requiredMessage ? 1 : 0, requiredMessage)
        .refine(
          (text) => countCodePoints(text) <= maxLength,
          t('field.tooLong', { max: maxLength }),
        ),

    createIntegerSchema: (
      { minimum: min, maximum: max },
      message = t('field.integerRange', { min, max }),
    ) =>
      z
        .string()
        .trim()
        .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, message)
        .transform(Number),

    createDateSchema,

    createPastDateSchema: (today) =>
      createDateSchema().refine((date) => date <= today, t('date.future')),
  };
}
