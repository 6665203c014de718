import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import type { FormFieldProps } from './FormFieldProps';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SelectFieldProps<string>, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          {...props}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
