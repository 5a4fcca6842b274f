import { Switch } from 'react-native';
import { useColors } from '../../theme';
import { ListRow } from '../ui';
import { CheckMark } from './CheckMark';

/** A checkbox row, for a RowGroup. */
export function CheckRow({ label, detail, trailing = null, value, onChange, disabled }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(value)}
      disabled={disabled}
      leading={<CheckMark checked={Boolean(value)} />}
      title={label}
      detail={detail}
      trailing={trailing}
      onPress={() => onChange(!value)}
    />
  );
}

/** A switch row, for a RowGroup. `spokenLabel` tells apart rows with the same label. */
export function SwitchRow({ label, spokenLabel = label, detail, icon, value, onChange, disabled }) {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={spokenLabel}
      value={Boolean(value)}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.brand }}
      thumbColor={colors.onScrim}
      activeThumbColor={colors.onScrim}
    />
  );
  return <ListRow icon={icon} title={label} detail={detail} trailing={toggle} />;
}
