import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { showRefusal, useAction } from './useAction';

/** A form on a schema that the server shares. Spread `field(name)` on an input. */
export function useSchemaForm(schema, { defaultValues, save, ...actionOptions }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors } = form.formState;

  function onError(refusal) {
    const name = Object.keys(refusal.fields ?? {}).find((key) => key in defaultValues);
    if (name) form.setError(name, { message: refusal.fields[name] }, { shouldFocus: true });
    else showRefusal(refusal);
  }

  const { mutate, isPending } = useAction(save, { ...actionOptions, onError });
  return {
    ...form,
    busy: isPending,
    field: (name) => ({ ...form.register(name), error: get(errors, name)?.message }),
    submit: form.handleSubmit(mutate),
  };
}
