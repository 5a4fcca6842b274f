import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatFacts, formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { describeLocation } from '@towfolk/domain/search';
import { formatReplyTime } from '@towfolk/domain/trips';
import { View } from 'react-native';
import { useFit } from '../../hooks/useFit';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { makeStyles, radius, size, space } from '../../theme';
import { DeliveryBadge } from '../delivery/DeliveryBadge';
import { FitBadge } from '../towing/FitBadge';
import { Badge, Column, IconLine, Picture, Rating, Row, Tappable, Text } from '../ui';
import { describeSaving, LongRateLine } from './LongRateLine';

/** Skeleton heights for two cards: a photo and two lines each. */
export const TRAILER_CARDS_SKELETON = [166, 20, 14, 166, 20, 14];

const describeSize = ({ capacityLb, lengthFt, hitch }) =>
  formatFacts([
    capacityLb && formatPounds(capacityLb),
    lengthFt && formatFeet(lengthFt),
    HITCHES[hitch],
  ]);

function Prices({ trailer: { dayPriceCents, totalCents } }) {
  if (!dayPriceCents) return null;
  const dayPrice = `${formatPrice(dayPriceCents)}/day`;
  return (
    <>
      <Text variant="section">{totalCents ? `${formatPrice(totalCents)} total` : dayPrice}</Text>
      <Text variant="caption" color="muted">
        {totalCents ? dayPrice : '+ fees'}
      </Text>
    </>
  );
}

function CoverPhoto({ trailer, showsType }) {
  const styles = useStyles();
  return (
    <View>
      <Picture uri={trailer.photoUrl} style={styles.photo} />
      <Row wrap gap="xs" style={styles.badges}>
        <FitBadge trailer={trailer} style={styles.badge} />
        {trailer.instantBook && (
          <Badge tone="brand" icon="flash" label="Instant" style={styles.badge} />
        )}
        <DeliveryBadge trailer={trailer} style={styles.badge} />
      </Row>
      {showsType && trailer.type && (
        <Badge label={TRAILER_TYPES[trailer.type].name} style={[styles.badge, styles.typeBadge]} />
      )}
    </View>
  );
}

/** The one note that matters most, so that two cards fit a screen. */
function Footnote({ trailer }) {
  const fit = useFit(trailer);
  if (fit?.reason) {
    return (
      <Text variant="caption" color={fit.status === 'over' ? 'bad' : 'muted'}>
        {fit.shortReason ?? fit.reason}
      </Text>
    );
  }
  if (describeSaving(trailer)) return <LongRateLine trailer={trailer} />;
  const replyTime = !trailer.instantBook && formatReplyTime(trailer.usualReplyMinutes);
  return replyTime ? <IconLine icon="time-outline">{replyTime}</IconLine> : null;
}

/** A search result. `action` is a button over the photo; `children` end the card. */
export function TrailerCard({ trailer, showsType = true, onPress, action, children }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const Frame = onPress ? Tappable : View;
  const sizeLine = (
    <Text variant="caption" color="muted">
      {describeSize(trailer)}
    </Text>
  );
  return (
    <View>
      <Frame onPress={onPress} style={styles.card}>
        <CoverPhoto trailer={trailer} showsType={showsType} />
        <Column gap="xxs" style={styles.words}>
          <Row>
            <Text variant="section" numberOfLines={2} grow>
              {trailer.title}
            </Text>
            <Rating of={trailer} />
          </Row>
          {isNarrow && sizeLine}
          <Row align="flex-end">
            <Column grow gap="xxs">
              {!isNarrow && sizeLine}
              <Text variant="caption" color="muted">
                {describeLocation(trailer)}
              </Text>
            </Column>
            <Column align="flex-end" style={isNarrow && styles.inlinePrices}>
              <Prices trailer={trailer} />
            </Column>
          </Row>
          <Footnote trailer={trailer} />
          {children}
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
            <DeliveryBadge trailer={trailer} />
            <Rating of={trailer} />
          </Row>
          <LongRateLine trailer={trailer} />
        </Column>
      </Row>
      <Row wrap align="baseline">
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
  photo: { width: '100%', aspectRatio: 2.1 },
  words: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  inlinePrices: {
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  rowCard: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm, padding: space.md },
  sidePhoto: { width: '40%', aspectRatio: 3 / 2, borderRadius: radius.control },
  badges: { position: 'absolute', top: space.md, left: space.md, right: size.field },
  badge: { borderRadius: radius.round, backgroundColor: colors.card },
  typeBadge: { position: 'absolute', bottom: space.sm, left: space.md },
  action: { position: 'absolute', top: space.sm, right: space.sm },
}));
