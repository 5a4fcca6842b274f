import { formatCount, formatFacts } from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Avatar, Column, IconLine, Row, Text } from '../ui';
import { formatJoinYear } from './formatJoinYear';

function describeExperience(person) {
  return person.tripCount ? formatCount(person.tripCount, 'trip') : formatJoinYear(person);
}

/** A person's avatar, `title`, `rating` element and ID status. `children` are further lines. */
export function PersonSummary({ person, title = person.name, rating, avatarSize = 48, children }) {
  return (
    <Row gap="md">
      <Avatar person={person} size={avatarSize} />
      <Column grow gap="xxs">
        <Row spread wrap gap={null} style={styles.titleRow}>
          <Text variant="strong">{title}</Text>
          {rating}
        </Row>
        <IconLine
          icon={person.verified ? 'shield-checkmark' : 'person-outline'}
          iconColor={person.verified ? 'good' : 'muted'}
        >
          {formatFacts([person.verified && 'ID verified', describeExperience(person)])}
        </IconLine>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { columnGap: space.sm } });
