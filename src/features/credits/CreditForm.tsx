import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isCreation } from '@/api/writes';
import { AttachmentField } from '@/components/attachments/AttachmentField';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { useFormScroll } from '@/components/ui/form/useFormScroll';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconLabel } from '@/components/ui/IconLabel';
import { useCanSaveRecord } from '@/data/records/useCanSaveRecord';
import { useSyncState } from '@/data/records/useCollection';

import { CreditCourseField } from './CreditCourseField';
import { CreditDetailFields } from './CreditDetailFields';
import { CreditFormFooter } from './CreditFormFooter';
import { CreditMainFields } from './CreditMainFields';
import { CreditNotices } from './CreditNotices';
import { DeleteCreditButton } from './DeleteCreditButton';
import { type CreditFormSubject, useCreditForm } from './useCreditForm';

export function CreditForm(subject: CreditFormSubject): ReactElement {
  const { person, entry } = subject;
  const { t } = useTranslation(['credits', 'common']);
  const { scrollRef, scrollToTop } = useFormScroll();
  const syncState = useSyncState('credits', entry?.id);
  const canSave = useCanSaveRecord(entry, syncState);

  const failedWrite = syncState?.status === 'failed' ? syncState.write : undefined;
  const isEditing = entry !== undefined;
  const isUnsaved = !entry || (failedWrite !== undefined && isCreation(failedWrite.operation));
  const isSplit = Boolean(entry?.splitGroupId);

  const model = useCreditForm(subject, scrollToTop);
  const { form, picker, courseEntry } = model;
  const [certificateUri, queuedFileUris, photoNumber, courseId] = useWatch({
    control: form.control,
    name: ['certificateUri', 'queuedFileUris', 'photoNumber', 'courseId'],
  });
  const photoCount = photoNumber + queuedFileUris.length;
  const isBatch = photoCount > 1;
  const title = t(entry ? 'editTitle' : 'newTitle');

  // With several photos, the photo moves above the fields that the user copies from it.
  useEffect(scrollToTop, [isBatch, scrollToTop]);

  const certificateField = (
    <AttachmentField
      label={t('fields.certificate')}
      hint={entry ? undefined : t('fields.certificateHint')}
      fileUri={certificateUri}
      picker={picker}
      onRemove={() => form.setValue('certificateUri', null, { shouldDirty: true })}
    />
  );

  return (
    <FormScreen
      title={isBatch ? t('batch.progress', { photoNumber, photoCount }) : title}
      subtitle={t('common:forPerson', { name: person.displayLabel })}
      actions={entry && <DeleteCreditButton entry={entry} onDeleted={model.closeForm} />}
      fallbackHref="/points"
      scrollRef={scrollRef}
      error={model.errorMessage ?? (failedWrite ? undefined : model.refusalMessage)}
      footer={
        <CreditFormFooter
          model={model}
          canSave={canSave}
          isEditing={isEditing}
          isSplit={isSplit}
          isBatch={isBatch}
          hasNextPhoto={queuedFileUris.length > 0}
        />
      }
    >
      {failedWrite && (
        <FailedWriteNotice isInForm write={failedWrite} onDiscarded={model.closeForm} />
      )}
      {isBatch && certificateField}
      <CreditMainFields form={form} isSplit={isSplit} />
      {!courseEntry && (
        <CreditNotices
          isSplit={isSplit}
          form={form}
          person={person}
          otherEntries={model.otherEntries}
        />
      )}
      {(!isBatch || courseId !== null) && (
        <CreditCourseField
          form={form}
          personId={person.id}
          isEditing={isEditing}
          courseEntry={courseEntry}
          onMoveCertificate={isUnsaved ? model.moveCertificate : undefined}
        />
      )}
      {!isBatch && certificateField}
      <CreditDetailFields
        form={form}
        isInitiallyExpanded={Boolean(entry?.provider || entry?.documentNumber)}
      />
      {!entry && !isBatch && <IconLabel icon={Info} label={t('portalNote')} />}
    </FormScreen>
  );
}
