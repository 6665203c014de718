import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@/components/attachments/useAttachmentPicker';
import { useToast } from '@/components/ui/useToast';
import { type RecordFormActions, useRecordFormActions } from '@/components/useRecordFormActions';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { usePersonCollection } from '@/data/records/useCollection';
import { useCreditEntryBuilder } from '@/data/records/useCreditEntryBuilder';
import { useToday } from '@/data/useToday';
import type { CourseSummary } from '@/domain/courses';
import { buildCourseCredit, findCourseEntry, MAX_ENTRY_POINTS } from '@/domain/credits';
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

export interface CreditFormModel extends RecordFormActions {
  form: CreditFormControls;
  picker: AttachmentPicker;
  /** The person's entries, without those of this form. */
  otherEntries: readonly CreditEntry[];
  /** Another entry for the linked course. It blocks saving. */
  courseEntry: CreditEntry | undefined;
  submitForm: (options?: SubmitOptions) => void;
  /** Moves to the next picked photo, or closes the form after the last. */
  finishEntry: () => void;
}

export function useCreditForm(
  { person, entry, course }: CreditFormSubject,
  onNextEntry: () => void,
): CreditFormModel {
  const { t } = useTranslation(['credits', 'common']);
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

  const [courseId, photoNumber] = useWatch({
    control: form.control,
    name: ['courseId', 'photoNumber'],
  });
  const actions = useRecordFormActions(isDirty || picker.isBusy || photoNumber > 1, '/points');

  // A closing form must not report the entries that it has just saved as duplicates.
  const [ownEntries, setOwnEntries] = useState(entry ? [entry] : []);
  const { records } = usePersonCollection('credits', person.id);
  const otherEntries = useMemo(
    () => records.filter((record) => !ownEntries.some(({ id }) => id === record.id)),
    [records, ownEntries],
  );
  const courseEntry = courseId ? findCourseEntry(otherEntries, person.id, courseId) : undefined;

  async function saveValues(values: ValidCreditFormValues): Promise<void> {
    const { queuedFileUris, photoNumber, ...credit } = values;

    if (entry) {
      await updateCredit(scope, entry, credit);
      showToast({ message: t('saved'), tone: 'success' });

      return;
    }

    const entries = buildEntries({ ...credit, personId: person.id });
    const points = t('common:points', { count: credit.points });

    setOwnEntries(entries);
    await createCredit(scope, entries);
    playSuccessHaptic();
    showToast({ message: t('recorded', { points }), tone: 'success' });
  }

  function startNextEntry(): void {
    form.reset(buildNextFormValues(form.getValues()));
    setOwnEntries([]);
    onNextEntry();
  }

  function finishEntry(): void {
    if (form.getValues('queuedFileUris').length > 0) {
      startNextEntry();
    } else {
      actions.closeForm();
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

    const isSaved = await actions.attemptWrite(() => saveValues(values));

    if (isSaved && options.shouldAddAnother) {
      startNextEntry();
    } else if (isSaved) {
      finishEntry();
    }
  }

  function submitForm(options: SubmitOptions = {}): void {
    if (!isSubmitting && !picker.isBusy && !courseEntry) {
      void form.handleSubmit((values) => submitValues(values, options))();
    }
  }

  return { ...actions, form, picker, otherEntries, courseEntry, submitForm, finishEntry };
}
