import { View } from 'react-native';
import { Screen } from '../../../components/layout';
import { Button, Column, Icon, Illustration, Picture, Row, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { pickPhotos } from '../../../services/pickPhotos';
import { SCREEN_TITLE, SHOTS } from '../shots';
import { useStyles } from '../VerificationScreen.styles';
import { StepHeading } from './StepHeading';

/** One photo: how to take it, then a look at it with Retake. */
export function ShotStep({ shot, uri, onChange, onAccept }) {
  const styles = useStyles();
  const taking = useAction(async (source) => {
    const [photo] = await pickPhotos({ source, cameraType: shot.cameraType });
    if (photo) onChange(photo.uri);
  });
  const footer = uri ? (
    <Row>
      <Button title="Retake" kind="secondary" onPress={() => onChange(undefined)} />
      <Button title="Use this photo" grow onPress={onAccept} />
    </Row>
  ) : (
    <>
      <Button
        title={shot.takeLabel}
        icon="camera"
        busy={taking.busy}
        onPress={() => taking.run('camera')}
      />
      <Button title="Choose from library" kind="link" onPress={() => taking.run('library')} />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} closes footer={footer}>
      <StepHeading
        step={SHOTS.indexOf(shot) + 1}
        title={uri ? shot.question : shot.title}
        message={uri ? 'A clear photo gets approved the first time.' : shot.instruction}
      />
      <View style={styles.frame}>
        {uri ? (
          <Picture
            uri={uri}
            label={shot.name}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <Illustration name={shot.illustration} width={300} />
        )}
      </View>
      <Column gap="md">
        {shot.tips.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon name={icon} color="brandText" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}
