import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of a field whose value and error come from react-hook-form. */
export type FormFieldProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
