import { Column, Row, Text } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../theme';

const HITCH_LABEL_ROWS = [
  { name: 'Example label', carrying: 'Weight carrying', distributing: 'Weight distributing' },
  { name: 'Max trailer weight', carrying: '5,000 lb', distributing: '10,000 lb' },
  { name: 'Max tongue weight', carrying: '500 lb', distributing: '1,000 lb' },
];

export function HitchLabelExample() {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label="An example hitch label, with its weight carrying column marked"
      style={styles.frame}
    >
      {HITCH_LABEL_ROWS.map(({ name, carrying, distributing }) => (
        <Row key={name} gap={null} align="stretch">
          <Column grow style={styles.cell}>
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Column>
          <Column grow style={[styles.cell, styles.highlightedCell]}>
            <Text variant="label" color="onBrand" center>
              {carrying}
            </Text>
          </Column>
          <Column grow style={styles.cell}>
            <Text variant="caption" color="muted" center>
              {distributing}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.raised },
  cell: { justifyContent: 'center', padding: space.xs },
  highlightedCell: { backgroundColor: colors.brand },
}));
