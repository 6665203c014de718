import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '@/components/ui/Field';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl';
import type { FormFieldProps } from './FormFieldProps';

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FormFieldProps<FieldProps & SegmentedControlProps<string>, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field {...props} error={fieldState.error?.message}>
          <SegmentedControl
            label={props.label}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      )}
    />
  );
}
