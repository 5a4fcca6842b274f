import { formatPrice } from '@towfolk/domain/format';
import { formatTally, formatTrailerTally } from '@towfolk/domain/search';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { useColumnWidth } from '../layout';
import { Row, Text } from '../ui';
import { MapCanvas } from './MapCanvas';
import { createRoom } from './room';

const DOT = { width: 12, height: 12 };
const TAG_HEIGHT = 30;
const DIGIT_WIDTH = 9;

function sizeOfTag(pin) {
  const digits =
    formatPrice(pin.lowestPriceCents).length + (pin.count > 1 ? formatTally(pin).length + 1 : 0);
  return { width: digits * DIGIT_WIDTH + 2 * space.sm, height: TAG_HEIGHT };
}

export const keyOfPin = ({ lat, lng }) => `${lat},${lng}`;

const describePin = (pin) =>
  `${formatTrailerTally(pin)} in ${pin.approxCity}, from ${formatPrice(pin.lowestPriceCents)} a day plus fees`;

function PriceTag({ pin, selected }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <Row gap="xs" style={[styles.tag, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onBrand' : 'text'} allowFontScaling={false}>
          {formatPrice(pin.lowestPriceCents)}
        </Text>
        {pin.count > 1 && (
          <View style={styles.count}>
            <Text variant="tag" color="brandText" allowFontScaling={false}>
              {formatTally(pin)}
            </Text>
          </View>
        )}
      </Row>
    </View>
  );
}

function Dot() {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.dot} />
    </View>
  );
}

/** A full-screen map of price pins. One that would cover another is a dot until there is room. */
export function PriceMap({ pins, selectedKey, onSelect, view, ...map }) {
  const width = useColumnWidth();
  const { height } = useWindowDimensions();
  const getTagBox = (pin) => ({
    x: (pin.lng * width) / (view.east - view.west),
    y: (pin.lat * height) / (view.north - view.south),
    ...sizeOfTag(pin),
  });
  const room = createRoom();

  const markers = pins.map((pin) => {
    const selected = keyOfPin(pin) === selectedKey;
    // The selection is left out of the layout, so selecting a pin changes no other pin.
    const tagged = room.claim(getTagBox(pin)) || selected;
    return {
      key: keyOfPin(pin),
      lat: pin.lat,
      lng: pin.lng,
      label: describePin(pin),
      layer: Number(tagged) + Number(selected),
      covers: tagged ? sizeOfTag(pin) : DOT,
      content: tagged ? <PriceTag pin={pin} selected={selected} /> : <Dot />,
      onPress: () => onSelect(keyOfPin(pin)),
    };
  });
  return (
    <MapCanvas label="Map of trailers" markers={markers} onPress={() => onSelect(null)} {...map} />
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minWidth: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  tag: {
    height: TAG_HEIGHT,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.map.pinLine,
    backgroundColor: colors.map.pin,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  selected: { borderColor: colors.onBrand, backgroundColor: colors.brand },
  count: {
    minWidth: 18,
    alignItems: 'center',
    marginRight: -space.xxs,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  dot: {
    ...DOT,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.onBrand,
    backgroundColor: colors.brand,
  },
}));
