import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { instantAt, wallClock } from '@towfolk/domain/dates';
import { getDeviceTimeZone, formatFullDay, formatTime } from '@towfolk/domain/format';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { serverNow } from '../../stores/serverClock';
import { useScheme } from '../../theme';
import { FieldBox } from '../form';
import { Icon, Tappable, Text } from '../ui';

// The picker deals in instants, which are made and read in one zone, so that no day slips.
const onPhone = (day, time) => instantAt(day, time, getDeviceTimeZone());
const readOnPhone = (instant) => wallClock(instant, getDeviceTimeZone());
const DAY_WITHOUT_CLOCK_CHANGE = '2027-01-15';

const MODES = {
  date: {
    icon: 'calendar-outline',
    prompt: 'Choose a day',
    format: formatFullDay,
    toInstant: (day) => onPhone(day, '12:00'),
    fromInstant: (instant) => readOnPhone(instant).day,
  },
  time: {
    icon: 'time-outline',
    prompt: 'Choose a time',
    format: formatTime,
    toInstant: (time) => onPhone(DAY_WITHOUT_CLOCK_CHANGE, time),
    fromInstant: (instant) => readOnPhone(instant).time,
  },
};

/** The phone's own picker: a dialog on Android, and wheels under the field on iOS. */
export function MomentInput({ mode, label, value, onChange, min, max, error }) {
  const { icon, prompt, format, toInstant, fromInstant } = MODES[mode];
  const [showsWheels, setShowsWheels] = useState(false);
  const scheme = useScheme();
  const text = value ? format(value) : prompt;
  const picker = {
    mode,
    value: value || min ? toInstant(value || min) : serverNow(),
    minimumDate: min && toInstant(min),
    maximumDate: max && toInstant(max),
    onValueChange: (_event, instant) => onChange(fromInstant(instant)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // Wheels report only a turn, so what they first show has to count as chosen.
    if (!value) onChange(fromInstant(picker.value));
    return setShowsWheels(!showsWheels);
  }

  return (
    <>
      <Tappable label={`${label}, ${text}`} onPress={open}>
        <FieldBox focused={showsWheels} error={error}>
          <Text variant="input" color={value ? 'text' : 'muted'} grow>
            {text}
          </Text>
          <Icon name={icon} color="muted" />
        </FieldBox>
      </Tappable>
      {showsWheels && <DateTimePicker display="spinner" themeVariant={scheme} {...picker} />}
    </>
  );
}
