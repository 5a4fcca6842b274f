import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatFacts, formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { View } from 'react-native';
import { font, makeStyles, radius, size, space } from '../../theme';
import { Column, Divider, IconLine, Picture, Rating, Row, Tappable, Text } from '../ui';

const describeSize = ({ capacityLb, lengthFt, hitch }) =>
  formatFacts([
    capacityLb && `${formatPounds(capacityLb)} capacity`,
    lengthFt && formatFeet(lengthFt),
    HITCHES[hitch],
  ]);

const describeWhere = ({ approxCity, distanceMi }) =>
  formatFacts([approxCity, distanceMi != null && `${distanceMi || 'Under 1'} mi`]);

function Name({ trailer, variant, ...column }) {
  return (
    <Column gap="xxs" {...column}>
      <Text variant="eyebrow" color="brandText">
        {TRAILER_TYPES[trailer.type]?.name}
      </Text>
      <Text variant={variant} numberOfLines={2}>
        {trailer.title}
      </Text>
    </Column>
  );
}

function Prices({ trailer: { dayPriceCents, totalCents } }) {
  const styles = useStyles();
  if (!dayPriceCents) return null;
  return (
    <>
      <Text variant="caption" color="muted">
        <Text variant="header" color="brandText" style={styles.price}>
          {formatPrice(dayPriceCents)}
        </Text>
        /day
      </Text>
      {totalCents ? <Text variant="label">{`${formatPrice(totalCents)} total`}</Text> : null}
    </>
  );
}

/** A search result. `action` is a button that floats over the photo. */
export function TrailerCard({ trailer, onPress, action }) {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <View>
      <Frame onPress={onPress} style={styles.card}>
        <Picture uri={trailer.photoUrl} style={styles.photo} />
        <Column gap="sm" style={styles.words}>
          <Row align="flex-start" gap="md">
            <Name trailer={trailer} variant="section" grow />
            <Column align="flex-end" style={!trailer.totalCents && styles.besideTitle}>
              <Prices trailer={trailer} />
            </Column>
          </Row>
          <Text variant="caption" color="muted" style={styles.size}>
            {describeSize(trailer)}
          </Text>
          <Divider />
          <Row spread>
            <IconLine icon="location-outline">{describeWhere(trailer)}</IconLine>
            <Rating of={trailer} />
          </Row>
        </Column>
      </Frame>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** A search result with its photo at the side, where height is short. */
export function TrailerRowCard({ trailer, onPress }) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={[styles.card, styles.rowCard]}>
      <View style={styles.side}>
        <Picture uri={trailer.photoUrl} style={styles.sidePhoto} />
        <Rating of={trailer} />
      </View>
      <Column grow gap="xxs">
        <Name trailer={trailer} variant="strong" />
        <Text variant="caption" color="muted">
          {describeSize({ ...trailer, hitch: null })}
        </Text>
        <Row wrap spread gap={null} align="baseline" style={styles.foot}>
          <Prices trailer={trailer} />
        </Row>
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  photo: { width: '100%', aspectRatio: 16 / 9 },
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
  size: { marginTop: -space.xs },
  price: { fontFamily: font.heavy },
  besideTitle: { paddingTop: space.lg },
  rowCard: { flexGrow: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  side: { width: '40%', justifyContent: 'space-between', gap: space.sm },
  sidePhoto: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.control },
  foot: { marginTop: 'auto' },
  action: { position: 'absolute', top: space.sm, right: space.sm },
}));
