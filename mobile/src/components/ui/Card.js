import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Tappable } from './Tappable';

export function Card({ gap = 'md', selected, onPress, style, ...props }) {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, { gap: space[gap] }, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }) {
  return (
    <Card gap={null} style={useStyles().group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  group: { paddingVertical: 0 },
  divider: { height: size.line, backgroundColor: colors.line },
}));
