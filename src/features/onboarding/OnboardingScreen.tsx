import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/personForm/PersonFields';
import { type PersonValues, usePersonForm } from '@/components/personForm/usePersonForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormSave } from '@/components/useFormSave';
import { useSignOut } from '@/components/useSignOut';
import { useAccount } from '@/data/account/useAccount';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { SelectableRole } from '@/domain/models';
import { useServices } from '@/platform/ServicesContext';

import { RolePicker } from './RolePicker';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'profile']);
  const account = useAccount();
  const services = useServices();
  const recordWriter = useRecordWriter();
  const requestSignOut = useSignOut();
  const form = usePersonForm();
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const [role, setRole] = useState<SelectableRole>(account.role === 'hr' ? 'hr' : 'specialist');

  // A hidden staff field must neither be saved nor block saving.
  function selectRole(selectedRole: SelectableRole): void {
    setRole(selectedRole);

    if (selectedRole === 'specialist') {
      form.resetField('department');
      form.resetField('employeeNumber');
    }
  }

  // The navigator leaves this screen as soon as the account has a person.
  async function saveAccount(values: PersonValues): Promise<void> {
    await recordWriter.setRole(role);
    await recordWriter.createRecords('people', [
      { ...values, id: services.createId(), previousCycles: [] },
    ]);
  }

  const submitForm = form.handleSubmit((values) => attemptSave(() => saveAccount(values)));

  return (
    <FormScreen
      title={t('title')}
      subtitle={account.email}
      hasBackButton={false}
      actions={<TextButton label={t('profile:signOut.action')} onPress={requestSignOut} />}
      error={errorMessage}
      footer={<Button label={t('submit')} isLoading={isSaving} onPress={submitForm} />}
    >
      <RolePicker value={role} onChange={selectRole} />
      {role === 'hr' && (
        <Column gap="xs">
          <SectionHeader title={t('hrSection')} />
          <Text variant="caption" color="secondary">
            {t('hrHint')}
          </Text>
        </Column>
      )}
      <PersonFields form={form} isStaff={role === 'hr'} />
    </FormScreen>
  );
}
