import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields';
import { FieldFrame, SubmitFooter } from '../../components/form';
import { Screen, useGoBack } from '../../components/layout';
import { ListRow, Notice, RowGroup } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveProfile } from '../../services/account';
import { showSuccess } from '../../services/toasts';
import { confirm } from '../../stores/question';
import { useViewer } from '../../stores/session';
import { ProfilePhoto } from './components/ProfilePhoto';

const RENAME_QUESTION = {
  title: 'Change your name?',
  message:
    'You’ll need to verify your ID again. Until then you can’t book or accept requests, and your trailers are hidden.',
  confirmLabel: 'Change name',
  cancelLabel: 'Keep editing',
};

export function PersonalDetailsScreen() {
  const viewer = useViewer();
  const goBack = useGoBack();
  const form = usePersonalDetailsForm({
    async save(details) {
      const losesVerification = viewer.verified && details.name !== viewer.name;
      if (losesVerification && !(await confirm(RENAME_QUESTION))) return;
      await saveProfile(details);
      showSuccess('Details saved');
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Personal details"
      footer={<SubmitFooter title="Save" busy={form.busy} onPress={form.submit} />}
    >
      <ProfilePhoto viewer={viewer} />
      {viewer.verified && (
        <Notice
          icon="shield-checkmark"
          message="Your ID was checked against this name. Changing it hides your trailers and your badge, and locks booking, until you verify again."
        />
      )}
      <PersonalDetailsFields form={form} />
      {viewer.email && (
        <FieldFrame label="E-mail" hint="From your Google account. Other members never see it.">
          <RowGroup>
            <ListRow icon="logo-google" title={viewer.email} />
          </RowGroup>
        </FieldFrame>
      )}
    </Screen>
  );
}
