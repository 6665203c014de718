import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { TimeField, type TimeFieldProps } from '@/components/ui/TimeField';
import type { FormFieldProps } from './FormFieldProps';

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<TimeFieldProps, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TimeField
          {...props}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
