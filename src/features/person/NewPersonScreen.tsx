import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/personForm/PersonFields';
import { type PersonValues, usePersonForm } from '@/components/personForm/usePersonForm';
import { Button } from '@/components/ui/Button';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useToast } from '@/components/ui/useToast';
import { useFormSave } from '@/components/useFormSave';
import { useAccount } from '@/data/account/useAccount';
import { useCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { PERSON_LIMITS } from '@/domain/people';
import { useServices } from '@/platform/ServicesContext';

import { PersonLimitNotice } from './PersonLimitNotice';

export function NewPersonScreen(): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const { role } = useAccount();
  const services = useServices();
  const recordWriter = useRecordWriter();
  const personCount = useCollection('people').records.length;
  const showToast = useToast();
  const form = usePersonForm();
  const { closeForm } = useFormExit(form.formState.isDirty);
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const isStaff = role === 'hr';
  const limit = PERSON_LIMITS[role];

  // Read once: saving the last allowed person must not replace the closing form with the limit notice.
  const [isLimitReached] = useState(personCount >= limit);

  async function savePerson(values: PersonValues): Promise<void> {
    await recordWriter.createRecords('people', [
      { ...values, id: services.createId(), previousCycles: [] },
    ]);

    showToast({ message: t('create.added') });
    closeForm();
  }

  const submitForm = form.handleSubmit((values) => attemptSave(() => savePerson(values)));

  const header = isStaff
    ? {
        title: t('create.staffTitle'),
        subtitle: t('create.profileCount', { used: personCount, limit }),
      }
    : { title: t('create.ownTitle') };

  if (isLimitReached) {
    return (
      <StackScreen {...header}>
        <PersonLimitNotice isStaff={isStaff} />
      </StackScreen>
    );
  }

  return (
    <FormScreen
      {...header}
      error={errorMessage}
      footer={<Button label={t('common:actions.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <PersonFields form={form} isStaff={isStaff} />
    </FormScreen>
  );
}
