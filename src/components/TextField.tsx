import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import FieldFrame from './FieldFrame';
import Input, {type InputProps} from './Input';

/** The props that bind a component to one string value of a react-hook-form form. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  InputProps & {
    /** Another field to validate again when this one changes. */
    deps?: FieldPath<Values>;
  };

const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  deps,
  ...inputProps
}: TextFieldProps<Values, Output>): React.JSX.Element => {
  const {field, fieldState} = useController({control, name, rules: {deps}});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
};

export default TextField;
