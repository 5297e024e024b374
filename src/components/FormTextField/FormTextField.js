import {useController} from 'react-hook-form';

import {TextField} from '../TextField/TextField';

/**
 * Binds a text field to the field `name` of a react-hook-form `form`.
 *
 * @param {object} props Other props go to the field.
 * @param {string} [props.nextName] The field that the return key moves to.
 * @param {React.ComponentType} [props.Field] `TextField` or `PasswordField`.
 */
export function FormTextField({
  form,
  name,
  nextName,
  Field = TextField,
  ...fieldProps
}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control: form.control, name});
  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
