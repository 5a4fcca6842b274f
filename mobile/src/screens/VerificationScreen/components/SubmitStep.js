import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../components/layout';
import {
  Button,
  IconLine,
  ListRow,
  Notice,
  Picture,
  ProgressBar,
  RowGroup,
} from '../../../components/ui';
import { useViewer } from '../../../stores/session';
import { SCREEN_TITLE, SHOTS } from '../shots';
import { useStyles } from '../VerificationScreen.styles';
import { StepHeading } from './StepHeading';

export function SubmitStep({ uris, submission: { run, busy, error, progress }, onRetake }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useViewer();
  const rowAction = (props) => <Button kind="link" compact disabled={busy} {...props} />;
  const footer = (
    <>
      {error && <Notice tone="bad" message={error.message} />}
      {busy && <ProgressBar value={progress} label="Sending your photos" />}
      <Button title="Submit for review" busy={busy} onPress={run} />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} closes footer={footer}>
      <StepHeading title="One last look" message="Your name here must match the one on your ID." />
      <RowGroup>
        {SHOTS.map((shot) => (
          <ListRow
            key={shot.key}
            leading={<Picture uri={uris[shot.key]} cachePolicy="none" style={styles.thumbnail} />}
            title={shot.name}
            trailing={rowAction({
              title: 'Retake',
              label: `Retake: ${shot.name}`,
              onPress: () => onRetake(shot.key),
            })}
          />
        ))}
        <ListRow
          title={name}
          detail="The name on your account"
          trailing={rowAction({
            title: 'Edit',
            label: 'Edit your name',
            onPress: () => navigation.navigate('PersonalDetails'),
          })}
        />
      </RowGroup>
      <IconLine icon="lock-closed">
        Only Towfolk’s support team sees these photos. They’re erased if you delete your account.
      </IconLine>
    </Screen>
  );
}
