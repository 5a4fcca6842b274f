import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/**
 * A react-hook-form on a schema that the server shares. `submit` validates, then runs `save` as an
 * action (the other options are useAction's) and puts the server's field errors at their fields.
 */
export function useSchemaForm(schema, { defaultValues, save, ...actionOptions }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { run, busy, error } = useAction(async (values) => {
    try {
      return await save(values);
    } catch (refusal) {
      for (const [name, message] of Object.entries(refusal.fields ?? {})) {
        form.setError(name, { message }, { shouldFocus: true });
      }
      throw refusal;
    }
  }, actionOptions);
  return { ...form, busy, error, submit: () => form.handleSubmit((values) => run(values))() };
}
