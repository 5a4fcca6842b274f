import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { LimitedFontScale } from './FontScale';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A title with an optional line under it, filling its row. */
export function Titled({ title, detail, detailLineCount, color }) {
  return (
    <Column grow gap="xxs">
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted" numberOfLines={detailLineCount}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

/** A row of a RowGroup. One that can be pressed ends in a chevron unless `trailing` is given. */
export function ListRow({
  icon,
  leading,
  title,
  detail,
  detailLineCount,
  trailing,
  destructive,
  dense,
  ...props
}) {
  const Frame = props.onPress ? Tappable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="muted" />;
  const titled = (
    <Titled
      title={title}
      detail={detail}
      detailLineCount={detailLineCount}
      color={destructive ? 'bad' : 'text'}
    />
  );
  return (
    <Frame style={[styles.row, dense && styles.dense]} {...props}>
      {icon ? <Icon name={icon} size={22} color={destructive ? 'bad' : 'muted'} /> : leading}
      {trailing ? <LimitedFontScale>{titled}</LimitedFontScale> : titled}
      {trailing === undefined ? chevron : trailing}
    </Frame>
  );
}

/** A label on the left and its value on the right, as on a receipt. */
export function ValueLine({ label, badge, value, color }) {
  const labelText = <Text color="muted">{label}</Text>;
  return (
    <Row spread align="flex-start" gap="lg">
      <LimitedFontScale>
        {badge ? (
          <Row wrap grow>
            {labelText}
            {badge}
          </Row>
        ) : (
          labelText
        )}
        <Text color={color} style={styles.value}>
          {value}
        </Text>
      </LimitedFontScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  dense: { paddingVertical: space.sm },
  value: { flexShrink: 0, maxWidth: '72%', textAlign: 'right' },
});
