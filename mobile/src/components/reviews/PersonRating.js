import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';
import { Icon, Rating, Tappable } from '../ui';

/** A person's rating, which opens the reviews behind it. */
export function PersonRating({ of: person }) {
  const navigation = useNavigation();
  const { id: personId, name, ratingAvg, ratingCount } = person;
  if (!ratingCount) return <Rating of={person} />;
  return (
    <Tappable
      label={`${ratingAvg.toFixed(1)} stars. Read ${formatCount(ratingCount, 'review')} of ${name}`}
      onPress={() => navigation.navigate('PersonReviews', { personId })}
      style={styles.link}
    >
      <Rating of={person} />
      <Icon name="chevron-forward" size={14} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full-sized target that takes only one line's room.
  link: {
    minHeight: size.target,
    marginVertical: -space.md,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    zIndex: 1,
  },
});
