import { makeStyles, size, space } from '../../theme';
import { Column, Text } from '../ui';

/** Someone's own words. */
export function Quote({ label, text }) {
  return (
    <Column gap="xxs" style={useStyles().quote}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 2 * size.line, borderColor: colors.fieldLine },
}));
