import { formatCount } from '@towfolk/domain/format';
import {
  DEFAULT_HANDOVER_HOURS,
  describeHandoverHours,
  listScheduledTimes,
  WEEKDAYS,
} from '@towfolk/domain/trips';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeBox } from '../../../../components/calendar';
import { ChipChoice } from '../../../../components/form';
import { TripsNotice } from '../../../../components/schedule/TripsNotice';
import { RowGroup, Segments } from '../../../../components/ui';
import { isSameValue } from '../../../../services/listingDrafts';
import { EditorField } from '../../components/EditorField';
import { ApplyToAllButton } from './ApplyToAllButton';
import { DayHours } from './DayHours';
import { HOURS_PRESETS } from './weeklyHours';

const MODES = [
  { value: 'weekly', label: 'Weekly hours' },
  { value: 'fixed', label: 'One time a day' },
];

const PRESET_OPTIONS = HOURS_PRESETS.map(({ label }, index) => ({ value: index, label }));

function WeeklyHours({ value, onChange }) {
  const [expandedWeekday, setExpandedWeekday] = useState(null);
  return (
    <>
      <ChipChoice
        label="Start from"
        options={PRESET_OPTIONS}
        value={HOURS_PRESETS.findIndex((preset) => isSameValue(preset.hours, value))}
        onChange={(index) => {
          setExpandedWeekday(null);
          onChange(HOURS_PRESETS[index].hours);
        }}
      />
      <View style={styles.days}>
        <RowGroup>
          {WEEKDAYS.map((weekday) => (
            <DayHours
              key={weekday}
              weekday={weekday}
              hours={value}
              isExpanded={weekday === expandedWeekday}
              onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
              onChange={onChange}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}

const isOffSchedule = (listing, day, time) =>
  Boolean(time) && !listScheduledTimes(listing, day).includes(time);

function HoursFields({ form }) {
  const { listing, values, schedule } = form;
  const isWeekly = values.handoverHours.length > 0;
  // Switching to one time a day and back restores the week.
  const [lastHours, setLastHours] = useState(DEFAULT_HANDOVER_HOURS);
  const changeHours = (handoverHours) => form.change({ handoverHours });
  function changeMode(mode) {
    const weeklyHours = isWeekly ? values.handoverHours : lastHours;
    setLastHours(weeklyHours);
    changeHours(mode === 'weekly' ? weeklyHours : []);
  }
  const keptTrips = schedule.trips.filter(
    (trip) =>
      isOffSchedule(listing, trip.startDate, trip.handoverTime) ||
      isOffSchedule(listing, trip.endDate, trip.returnTime),
  );
  return (
    <>
      <Segments options={MODES} value={isWeekly ? 'weekly' : 'fixed'} onChange={changeMode} />
      {isWeekly ? (
        <WeeklyHours value={values.handoverHours} onChange={changeHours} />
      ) : (
        <EditorField
          form={form}
          name="handoverTime"
          as={TimeBox}
          label="Handover time"
          hint="Trips start, and are due back, at this time."
        />
      )}
      <ApplyToAllButton form={form} />
      <TripsNotice
        trips={keptTrips}
        title={`${formatCount(keptTrips.length, 'trip keeps its', 'trips keep their')} handover time`}
        message="New hours apply to new requests. Message the renter if you need to meet at another time."
      />
    </>
  );
}

export const hours = {
  group: 'handover',
  rank: 20,
  name: 'Pickup hours',
  icon: 'time-outline',
  lead: 'Renters choose a pickup and a return time within these, by the half hour.',
  fields: ['handoverHours', 'handoverTime'],
  summarize: ({ listing }) => describeHandoverHours(listing),
  Fields: HoursFields,
};

// The rows of times scroll out to the card's edges.
const styles = StyleSheet.create({ days: { overflow: 'hidden' } });
