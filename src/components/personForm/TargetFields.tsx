import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Row } from '@/components/ui/Row';

import type { PersonForm } from './usePersonForm';

export function TargetFields({ form: { control } }: { form: PersonForm }): ReactElement {
  const { t } = useTranslation('person');
  const { errors } = useFormState({ control });
  const hasError = Boolean(errors.yearlyTarget ?? errors.cycleTarget ?? errors.programTarget);

  return (
    <Disclosure title={t('targets.title')} hasError={hasError}>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name="yearlyTarget"
            label={t('targets.yearly')}
            inputMode="numeric"
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            control={control}
            name="cycleTarget"
            label={t('targets.cycle')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="programTarget"
        label={t('targets.program')}
        hint={t('targets.programHint')}
        inputMode="numeric"
      />
    </Disclosure>
  );
}
