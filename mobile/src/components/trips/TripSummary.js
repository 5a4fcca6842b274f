import {
  formatCount,
  formatDayRange,
  formatFacts,
  yearUnlessCurrent,
} from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { Column, Picture, Row, Text } from '../ui';

/** "Jan 15 – 18 · 3 days". Given `now`, it names any other year. */
export function describeStay({ startDate, endDate, days }, now) {
  const year = now && yearUnlessCurrent(endDate, now);
  const range = formatDayRange(startDate, endDate);
  return formatFacts([year ? `${range}, ${year}` : range, formatCount(days, 'day')]);
}

/** A trip in one row: its photo, its title, and its dates unless a `detail` is given. */
export function TripSummary({ booking, detail = describeStay(booking), trailing, children }) {
  return (
    <Row gap="md">
      <Picture uri={booking.photo.thumbUrl} style={styles.photo} />
      <Column grow gap="xxs" align="flex-start">
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {booking.title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 76, height: 60, borderRadius: radius.control },
  title: { maxWidth: '100%' },
});
