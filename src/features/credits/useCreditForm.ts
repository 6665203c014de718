import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AttachmentPicker } from '@/components/attachments/useAttachmentPicker';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { useToast } from '@/components/ui/useToast';
import { useFormSave } from '@/components/useFormSave';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { restoreIfDeleted } from '@/data/records/restoreRecords';
import { usePersonCollection } from '@/data/records/useCollection';
import { useCreditEntryBuilder } from '@/data/records/useCreditEntryBuilder';
import { useToday } from '@/data/useToday';
import type { CourseSummary } from '@/domain/courses';
import { buildCourseCredit, findCourseEntry } from '@/domain/credits';
import type { CreditEntry, Person } from '@/domain/models';
import { exceedsEntryLimit, getGroupId } from '@/domain/splitGroups';
import { playSuccessHaptic } from '@/lib/haptics';

import {
  buildFormValues,
  buildNextFormValues,
  type CreditFormControls,
  type ValidCreditFormValues,
} from './creditFormValues';
import { createCredit, updateCredit } from './saveCredit';
import { useCertificatePicker } from './useCertificatePicker';
import { useCreditSchema } from './useCreditSchema';

export interface CreditFormSubject {
  person: Person;
  /** The entry to edit. A split group is given merged. */
  entry?: CreditEntry;
  /** The course from which a new entry is prefilled. */
  course?: CourseSummary;
  /** Leaves the date of a new entry empty. */
  isEarlierTraining?: boolean;
}

export interface SubmitOptions {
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
  /** Gives the form's certificate to `target`, removes the form's unsaved entry, and closes the form. */
  moveCertificate: (target: CreditEntry) => Promise<void>;
}

export function useCreditForm(
  { person, entry, course, isEarlierTraining }: CreditFormSubject,
  onNextEntry: () => void,
): CreditFormModel {
  const { t } = useTranslation(['credits', 'common', 'errors']);
  const scope = useAccountScope();
  const today = useToday();
  const buildEntries = useCreditEntryBuilder();
  const showToast = useToast();

  const newCredit = course
    ? buildCourseCredit(course, person.id, today)
    : { completedOn: isEarlierTraining ? '' : today };
  const form = useForm({
    resolver: zodResolver(useCreditSchema()),
    defaultValues: buildFormValues(entry ?? newCredit),
  });
  const { isDirty, isSubmitting } = form.formState;
  const picker = useCertificatePicker(form, person.id, entry);

  const [courseId, photoNumber, typedPoints] = useWatch({
    control: form.control,
    name: ['courseId', 'photoNumber', 'points'],
  });
  const { closeForm } = useFormExit(isDirty || picker.isBusy || photoNumber > 1, '/points');
  const { errorMessage, attemptSave, allowNextSave } = useFormSave();

  // A closing form must not report the entries that it has just saved as duplicates.
  const [ownId, setOwnId] = useState(entry?.id);
  const { records } = usePersonCollection('credits', person.id);
  const otherEntries = useMemo(
    () => records.filter((record) => getGroupId(record) !== ownId),
    [records, ownId],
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
      const liveEntry = await restoreIfDeleted(scope, entry);

      setOwnId(liveEntry.id);
      await updateCredit(scope, liveEntry, credit, buildEntries);
      showToast({ message: t('saved') });

      return;
    }

    const entries = buildEntries({ ...credit, personId: person.id });
    const points = t('common:points', { count: credit.points });

    setOwnId(entries[0]?.id);
    await createCredit(scope, entries);
    playSuccessHaptic();
    showToast({ message: t('recorded', { points }) });
  }

  function startNextEntry(): void {
    form.reset(buildNextFormValues(form.getValues()), { keepFieldsRef: true });
    setOwnId(undefined);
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
    await saveValues(values);

    if (options.shouldAddAnother) {
      startNextEntry();
      form.setFocus('title');
    } else {
      finishEntry();
    }
  }

  async function moveCertificate(target: CreditEntry): Promise<void> {
    const certificateUri = form.getValues('certificateUri');

    await updateCredit(scope, target, { certificateUri }, buildEntries);

    if (entry) {
      await scope.recordWriter.deleteRecord('credits', entry.id);
    }

    showToast({ message: t('alreadyRecorded.certificateMoved') });
    finishEntry();
  }

  function submitForm(options: SubmitOptions = {}): void {
    if (!isSubmitting && !picker.isBusy && !refusalMessage) {
      void form.handleSubmit((values) => attemptSave(() => submitValues(values, options)))();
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
    moveCertificate: (target) => attemptSave(() => moveCertificate(target)),
  };
}
