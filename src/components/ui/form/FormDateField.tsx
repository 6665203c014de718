import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from '@/components/ui/DateField';
import type { FormFieldProps } from './FormFieldProps';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<DateFieldProps, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          {...props}
          value={field.value}
          onChange={field.onChange}
          onBlur={field.onBlur}
          ref={field.ref}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
