import { formatPhone } from '@towfolk/domain/accounts';
import { personalDetailsSchema } from '@towfolk/domain/profiles';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveProfile } from '../../services/account';
import { useViewer } from '../../stores/session';
import { Field, PhoneBox } from '../form';

export function usePersonalDetailsForm(options) {
  const { name, phone } = useViewer();
  const defaultValues = { name, phone: phone ? formatPhone(phone) : '' };
  return useSchemaForm(personalDetailsSchema, { defaultValues, save: saveProfile, ...options });
}

export function PersonalDetailsFields({ form }) {
  return (
    <>
      <Field
        form={form}
        name="name"
        label="Full name"
        hint="As on your ID. Others see your first name and last initial."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <Field
        form={form}
        name="phone"
        as={PhoneBox}
        label="Mobile phone"
        hint="Shared only with the other person on an accepted trip."
        onSubmitEditing={form.submit}
      />
    </>
  );
}
