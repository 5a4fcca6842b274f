import { useController } from 'react-hook-form';
import { TextBox } from './TextBox';

/** Ties any control that takes `value`, `onChange` and `error` to a field of a form. */
export function Field({ form, name, as: Control = TextBox, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  return (
    <Control {...{ value, onChange, onBlur, ref }} error={fieldState.error?.message} {...props} />
  );
}
