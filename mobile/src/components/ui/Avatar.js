import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Picture } from './Picture';
import { Text } from './Text';

export function Avatar({ person, size = 44 }) {
  const look = [useStyles().avatar, { width: size, height: size }];
  if (person.photoUrl) return <Picture uri={person.photoUrl} style={look} />;
  return (
    <View style={look} aria-hidden>
      <Text variant={size > 56 ? 'title' : 'section'} color="brandText" allowFontScaling={false}>
        {[...person.name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
}));
