import { Avatar, Button, Column, Row } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { chooseProfilePhoto, saveProfile } from '../../../services/account';

export function ProfilePhoto({ viewer }) {
  const choosing = useAction(chooseProfilePhoto);
  const removing = useAction(() => saveProfile({ photoId: null }));
  return (
    <Column align="center" gap="md">
      <Avatar person={viewer} size={104} />
      <Row>
        <Button
          title={viewer.photoUrl ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          kind="secondary"
          compact
          busy={choosing.busy}
          onPress={choosing.run}
        />
        {viewer.photoUrl && (
          <Button
            title="Remove"
            label="Remove photo"
            kind="secondary"
            compact
            busy={removing.busy}
            onPress={removing.run}
          />
        )}
      </Row>
    </Column>
  );
}
