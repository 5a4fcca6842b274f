import { HITCHES, PLUGS } from '@towfolk/domain/catalog';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { optionsOf } from '../../../components/form';
import { PictureChoice } from '../../../components/towing/PictureChoice';
import { HARDWARE_DRAWING_SIZE, HardwareDrawing } from '../../../components/towing/TowingDrawings';
import { Icon } from '../../../components/ui';

const styles = StyleSheet.create({
  icon: { ...HARDWARE_DRAWING_SIZE, alignItems: 'center', justifyContent: 'center' },
});

const NO_HITCH = 'none';

const HITCH_OPTIONS = [
  ...optionsOf(HITCHES).map((option) => ({
    ...option,
    picture: <HardwareDrawing hitch={option.value} />,
  })),
  {
    value: NO_HITCH,
    label: 'I have no hitch',
    picture: (
      <View style={styles.icon}>
        <Icon name="ban-outline" size={32} color="muted" />
      </View>
    ),
  },
];

const PLUG_OPTIONS = optionsOf(PLUGS).map((option) => ({
  ...option,
  picture: <HardwareDrawing plug={option.value} />,
}));

/** Edits the form's `hitches` and `hasNoHitch`, which exclude each other. */
export function HitchChoice({ form: { control } }) {
  const { field: hitches } = useController({ control, name: 'hitches' });
  const { field: hasNoHitch } = useController({ control, name: 'hasNoHitch' });

  function toggleOption(pressed) {
    hasNoHitch.onChange(pressed === NO_HITCH && !hasNoHitch.value);
    if (pressed === NO_HITCH) return hitches.onChange([]);
    const others = hitches.value.filter((hitch) => hitch !== pressed);
    return hitches.onChange(hitches.value.includes(pressed) ? others : [...others, pressed]);
  }

  return (
    <PictureChoice
      label="Hitches you have"
      hint={
        hasNoHitch.value
          ? 'We’ll show you trailers that their hosts deliver.'
          : 'A ball’s size is stamped on its top.'
      }
      options={HITCH_OPTIONS}
      columnCount={3}
      selectedValues={hasNoHitch.value ? [NO_HITCH] : hitches.value}
      onPress={toggleOption}
      multiple
    />
  );
}

export function PlugChoice({ value, onChange }) {
  return (
    <PictureChoice
      label="Plug"
      hint="Look beside the hitch. If you have a 7-way and a flat one, choose 7-way."
      options={PLUG_OPTIONS}
      columnCount={3}
      selectedValues={[value]}
      onPress={(pressed) => onChange(pressed === value ? null : pressed)}
    />
  );
}
