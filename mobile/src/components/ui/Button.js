import { ActivityIndicator } from 'react-native';
import { font, makeStyles, maxFontScale, radius, size, space, useColors } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { ground: 'brand', text: 'onBrand' },
  secondary: { ground: 'raised', text: 'text' },
  danger: { ground: 'badTint', text: 'bad' },
  floating: { ground: 'card', text: 'text' },
  link: { text: 'brandText' },
  plain: { text: 'text' },
};

function useKind(kind, disabled) {
  const { ground, text } = KINDS[kind];
  const colors = useColors();
  return {
    fill: ground && { backgroundColor: colors[disabled ? 'raised' : ground] },
    color: disabled ? 'muted' : text,
    spinner: <ActivityIndicator color={colors[text]} aria-hidden />,
  };
}

export function Button({
  title,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const { fill, color, spinner } = useKind(kind, disabled);
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        fill,
        compact && styles.compact,
        !fill && styles.bare,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy ? spinner : icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="strong"
        color={color}
        center
        maxFontSizeMultiplier={maxFontScale.limited}
        style={!compact && styles.title}
      >
        {title}
      </Text>
    </Tappable>
  );
}

/** A round button with only an icon; `label` is its name for screen readers. */
export function IconButton({
  icon,
  kind = 'plain',
  color,
  busy,
  disabled,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const look = useKind(kind, disabled);
  return (
    <Tappable disabled={disabled || busy} style={[styles.round, look.fill, style]} {...props}>
      {busy ? look.spinner : <Icon name={icon} size={22} color={color ?? look.color} />}
      {children}
    </Tappable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  bare: { minHeight: size.target, minWidth: size.target, paddingHorizontal: 0 },
  grow: { flex: 1 },
  title: { fontFamily: font.bold },
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
