import { View } from 'react-native';
import { makeStyles, radius, space, typography } from '../../theme';
import { Column, Illustration, Row, Text } from '../ui';

function List({ items, markerFor }) {
  if (!items?.length) return null;
  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} align="flex-start" gap="md" role="listitem">
          {markerFor(index + 1)}
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function NumberedSteps({ steps }) {
  const styles = useStyles();
  const numeral = (number) => (
    <View style={styles.numeral}>
      <Text variant="label" color="brandText" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
  return <List items={steps} markerFor={numeral} />;
}

/** A passage's text, with its numbered steps or its points. */
export function PassageBody({ passage: { illustration, text, steps, points } }) {
  const styles = useStyles();
  return (
    <Column gap="md">
      {illustration && (
        <Column align="center">
          <Illustration name={illustration} width={220} />
        </Column>
      )}
      <Text>{text}</Text>
      <NumberedSteps steps={steps} />
      <List items={points} markerFor={() => <View style={styles.dot} />} />
    </Column>
  );
}

const DOT_SIZE = 6;
const { lineHeight } = typography.body;

const useStyles = makeStyles((colors) => ({
  numeral: {
    width: lineHeight,
    height: lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (lineHeight - DOT_SIZE) / 2,
    marginLeft: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
