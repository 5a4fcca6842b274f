import { StyleSheet } from 'react-native';
import { SaveButton } from '../../../components/listing/SaveButton';
import { Card, Picture, Row, Titled } from '../../../components/ui';
import { radius, size, space } from '../../../theme';

export function PausedTrailer({ trailer }) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Picture uri={trailer.photoUrl} style={styles.photo} />
        <Titled title={trailer.title} detail="Not taking requests right now" />
        <SaveButton listing={trailer} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.sm },
  photo: { width: size.field, height: size.field, borderRadius: radius.control, opacity: 0.5 },
});
