import { TRAILER_WIDTH } from '@towfolk/domain/drawings';
import { View } from 'react-native';
import { Card, Row, Text, Titled, TrailerDrawing } from '../../../components/ui';
import { makeStyles, radius } from '../../../theme';

const MARKER_SIZE = 26;
const DRAWING_HEIGHT = TRAILER_WIDTH / 2;

function NumberMarker({ number, style }) {
  return (
    <View aria-hidden style={[useStyles().marker, style]}>
      <Text variant="label" color="onBrand" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

export function AdviceCard({ advice: { drawnType, tips } }) {
  const styles = useStyles();
  return (
    <Card>
      <View>
        <TrailerDrawing type={drawnType} width="100%" />
        {tips.map(({ title, point: [x, y] }, index) => (
          <NumberMarker
            key={title}
            number={index + 1}
            style={[
              styles.overlay,
              { left: `${(x / TRAILER_WIDTH) * 100}%`, top: `${(y / DRAWING_HEIGHT) * 100}%` },
            ]}
          />
        ))}
      </View>
      {tips.map(({ title, text }, index) => (
        <Row key={title} align="flex-start" accessible>
          <NumberMarker number={index + 1} />
          <Titled title={title} detail={text} />
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
  overlay: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
}));
