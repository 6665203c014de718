import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@/components/attachments/useAttachmentPicker';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { useToast } from '@/components/ui/useToast';
import { useFormSave } from '@/components/useFormSave';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { usePersonCollection } from '@/data/records/useCollection';
import { useCreditEntryBuilder } from '@/data/records/useCreditEntryBuilder';
import { useToday } from '@/data/useToday';
import type { CourseSummary } from '@/domain/courses';
import {
  buildCourseCredit,
  exceedsEntryLimit,
  findCourseEntry,
  MAX_ENTRY_POINTS,
} from '@/domain/credits';
import type { CreditEntry, Person } from '@/domain/models';
import { playSuccessHaptic } from '@/lib/haptics';

import {
  buildFormValues,
  buildNextFormValues,
  type CreditFormControls,
  type ValidCreditFormValues,
} from './creditFormValues';
import { createCredit, updateCredit } from './saveCredit';
import { useCreditSchema } from './useCreditSchema';

const MAX_PHOTO_COUNT = 50;

export interface CreditFormSubject {
  person: Person;
  /** The entry to edit. */
  entry?: CreditEntry;
  /** The course from which a new entry is prefilled. */
  course?: CourseSummary;
}

export interface SubmitOptions {
  shouldSplit?: boolean;
  shouldAddAnother?: boolean;
}

export interface CreditFormModel {
  form: CreditFormControls;
  picker: AttachmentPicker;
  /** The person's entries, without those of this form. */
  otherEntries: readonly CreditEntry[];
  /** Another entry for the linked course. */
  courseEntry: CreditEntry | undefined;
  /** The rule that saving would break. It blocks saving. */
  refusalMessage: string | undefined;
  /** Why the last save failed. */
  errorMessage: string | undefined;
  submitForm: (options?: SubmitOptions) => void;
  /** Moves to the next picked photo, or closes the form after the last. */
  finishEntry: () => void;
  closeForm: () => void;
}

export function useCreditForm(
  { person, entry, course }: CreditFormSubject,
  onNextEntry: () => void,
): CreditFormModel {
  const { t } = useTranslation(['credits', 'common', 'errors']);
  const scope = useAccountScope();
  const today = useToday();
  const buildEntries = useCreditEntryBuilder();
  const showToast = useToast();

  const newCredit = course ? buildCourseCredit(course, person.id, today) : { completedOn: today };
  const form = useForm({
    resolver: zodResolver(useCreditSchema()),
    defaultValues: buildFormValues(entry ?? newCredit),
  });
  const { isDirty, isSubmitting } = form.formState;

  const picker = useAttachmentPicker({
    form,
    formHref: entry ? `/credit/${entry.id}` : `/credit/new?personId=${person.id}`,
    maxPhotoCount: entry ? 1 : MAX_PHOTO_COUNT,
    onPick: (fileUri, otherFileUris) => {
      const queuedFileUris = [...otherFileUris, ...form.getValues('queuedFileUris')];

      form.setValue('certificateUri', fileUri, { shouldDirty: true });
      form.setValue('queuedFileUris', queuedFileUris, { shouldDirty: true });

      // Today is a poor default for the first of several old certificates.
      if (otherFileUris.length > 0 && form.getValues('completedOn') === today) {
        form.setValue('completedOn', '');
      }
    },
  });

  const [courseId, photoNumber, typedPoints] = useWatch({
    control: form.control,
    name: ['courseId', 'photoNumber', 'points'],
  });
  const { closeForm } = useFormExit(isDirty || picker.isBusy || photoNumber > 1, '/points');
  const { errorMessage, attemptSave, allowNextSave } = useFormSave();

  // A closing form must not report the entries that it has just saved as duplicates.
  const [ownEntries, setOwnEntries] = useState(entry ? [entry] : []);
  const { records } = usePersonCollection('credits', person.id);
  const otherEntries = useMemo(
    () => records.filter((record) => !ownEntries.some(({ id }) => id === record.id)),
    [records, ownEntries],
  );
  const courseEntry = courseId ? findCourseEntry(otherEntries, person.id, courseId) : undefined;
  const refusalMessage = getRefusalMessage();

  function getRefusalMessage(): string | undefined {
    if (courseEntry) {
      return t('errors:codes.already_recorded');
    }

    return !entry && exceedsEntryLimit(otherEntries.length, Number(typedPoints))
      ? t('errors:codes.record_limit_reached')
      : undefined;
  }

  async function saveValues(values: ValidCreditFormValues): Promise<void> {
    const { queuedFileUris, photoNumber, ...credit } = values;

    if (entry) {
      await updateCredit(scope, entry, credit);
      showToast({ message: t('saved') });

      return;
    }

    const entries = buildEntries({ ...credit, personId: person.id });
    const points = t('common:points', { count: credit.points });

    setOwnEntries(entries);
    await createCredit(scope, entries);
    playSuccessHaptic();
    showToast({ message: t('recorded', { points }) });
  }

  function startNextEntry(): void {
    form.reset(buildNextFormValues(form.getValues()));
    setOwnEntries([]);
    allowNextSave();
    onNextEntry();
  }

  function finishEntry(): void {
    if (form.getValues('queuedFileUris').length > 0) {
      startNextEntry();
    } else {
      closeForm();
    }
  }

  async function submitValues(
    values: ValidCreditFormValues,
    options: SubmitOptions,
  ): Promise<void> {
    if (values.points > MAX_ENTRY_POINTS && !options.shouldSplit) {
      form.setFocus('points');

      return;
    }

    await attemptSave(async () => {
      await saveValues(values);

      if (options.shouldAddAnother) {
        startNextEntry();
      } else {
        finishEntry();
      }
    });
  }

  function submitForm(options: SubmitOptions = {}): void {
    if (!isSubmitting && !picker.isBusy && !refusalMessage) {
      void form.handleSubmit((values) => submitValues(values, options))();
    }
  }

  return {
    form,
    picker,
    otherEntries,
    courseEntry,
    refusalMessage,
    errorMessage,
    submitForm,
    finishEntry,
    closeForm,
  };
}
