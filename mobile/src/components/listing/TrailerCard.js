import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatFacts, formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { formatReplyTime } from '@towfolk/domain/trips';
import { View } from 'react-native';
import { font, makeStyles, radius, size, space } from '../../theme';
import { DeliveryPriceLine } from '../delivery/DeliveryPriceLine';
import { FitBadge, FitReason } from '../towing/FitBadge';
import { LongRateLine } from './LongRateLine';
import { Badge, Column, Divider, IconLine, Picture, Rating, Row, Tappable, Text } from '../ui';

/** Skeleton heights for two cards: a photo and two lines each. */
export const TRAILER_CARDS_SKELETON = [196, 20, 14, 196, 20, 14];

const describeSize = ({ capacityLb, lengthFt, hitch }) =>
  formatFacts([
    capacityLb && `${formatPounds(capacityLb)} capacity`,
    lengthFt && formatFeet(lengthFt),
    HITCHES[hitch],
  ]);

const describeWhere = ({ approxCity, distanceMi }) =>
  formatFacts([approxCity, distanceMi != null && `${distanceMi || 'Under 1'} mi`]);

function Prices({ trailer: { dayPriceCents, totalCents } }) {
  const styles = useStyles();
  if (!dayPriceCents) return null;
  return (
    <>
      <Text variant="caption" color="muted">
        <Text variant="header" color="brandText" style={styles.price}>
          {formatPrice(dayPriceCents)}
        </Text>
        {totalCents ? '/day' : '/day + fees'}
      </Text>
      {totalCents ? <Text variant="label">{`${formatPrice(totalCents)} total`}</Text> : null}
    </>
  );
}

/** A search result. `action` is a button that floats over the photo. */
export function TrailerCard({ trailer, onPress, action }) {
  const styles = useStyles();
  const replyTime = !trailer.instantBook && formatReplyTime(trailer.usualReplyMinutes);
  const Frame = onPress ? Tappable : View;
  return (
    <View>
      <Frame onPress={onPress} style={styles.card}>
        <Picture uri={trailer.photoUrl} style={styles.photo} />
        <Row gap="xs" style={styles.badges}>
          <FitBadge trailer={trailer} />
          {trailer.instantBook && <Badge tone="brand" icon="flash" label="Instant" />}
        </Row>
        <Column gap="sm" style={styles.words}>
          <Column gap="xxs">
            <Row spread>
              <Text variant="eyebrow" color="brandText">
                {TRAILER_TYPES[trailer.type]?.name}
              </Text>
              <Rating of={trailer} />
            </Row>
            <Text variant="section" numberOfLines={2}>
              {trailer.title}
            </Text>
            <Text variant="caption" color="muted">
              {describeSize(trailer)}
            </Text>
            <FitReason trailer={trailer} />
            <LongRateLine trailer={trailer} />
            <DeliveryPriceLine trailer={trailer} />
            {replyTime && <IconLine icon="time-outline">{replyTime}</IconLine>}
          </Column>
          <Divider />
          <Row spread>
            <IconLine icon="location-outline">{describeWhere(trailer)}</IconLine>
            <Row
              wrap
              gap={null}
              align="baseline"
              style={trailer.totalCents ? styles.pricesWithTotal : null}
            >
              <Prices trailer={trailer} />
            </Row>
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
      <Row gap="md" align="flex-start">
        <Picture uri={trailer.photoUrl} style={styles.sidePhoto} />
        <Column grow gap="xxs">
          <Text variant="strong" numberOfLines={2}>
            {trailer.title}
          </Text>
          <Text variant="caption" color="muted">
            {formatFacts([TRAILER_TYPES[trailer.type].name, formatPounds(trailer.capacityLb)])}
          </Text>
          <Row wrap>
            <FitBadge trailer={trailer} />
            <Rating of={trailer} />
          </Row>
          <LongRateLine trailer={trailer} />
          <DeliveryPriceLine trailer={trailer} />
        </Column>
      </Row>
      <Row wrap spread gap={null} align="baseline">
        <Prices trailer={trailer} />
      </Row>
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
  pricesWithTotal: { flex: 1, minWidth: '48%', justifyContent: 'flex-end', columnGap: space.sm },
  price: { fontFamily: font.heavy },
  rowCard: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm, padding: space.md },
  sidePhoto: { width: '40%', aspectRatio: 3 / 2, borderRadius: radius.control },
  badges: { position: 'absolute', top: space.md, left: space.md },
  action: { position: 'absolute', top: space.sm, right: space.sm },
}));
