import { formatCount, formatDay } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { findStayProblem } from '@towfolk/domain/trips';
import { useState } from 'react';
import { makeStyles, radius, size, space } from '../../theme';
import { Sheet } from '../layout';
import { Button, Column, IconLine, Row, Text } from '../ui';
import { stayOf, StayPicker } from './StayPicker';

function DateSlot({ label, day, active }) {
  const styles = useStyles();
  return (
    <Column grow accessible style={[styles.slot, active && styles.activeSlot]}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong" color={day ? 'text' : 'muted'}>
        {day ? formatDay(day) : 'Choose a day'}
      </Text>
    </Column>
  );
}

function adviceOn(picked, minDays) {
  if (picked?.endDate) return formatCount(countTripDays(picked), 'day');
  const minimum = minDays > 1 && ` This trailer rents for at least ${minDays} days.`;
  if (!picked) return `Tap your pickup day.${minimum || ''}`;
  return `Tap your return day${minimum ? `.${minimum}` : ', or save for one day.'}`;
}

/** `value` is `{ startDate, endDate }` or null. `blocked`, `closedDays` and `minDays` are one trailer's. */
export function DateRangeSheet({
  open,
  onClose,
  today,
  value,
  onChange,
  blocked = {},
  closedDays,
  minDays = 1,
  clearable,
}) {
  // Each opening starts from `value`, and only Save hands the taps on.
  const [draft, setDraft] = useState({ open, picked: value });
  if (open !== draft.open) setDraft({ open, picked: open ? value : draft.picked });
  const { picked } = draft;
  const problem =
    picked && findStayProblem(stayOf(picked), { today, minDays, blocked, closedDays });
  const complaint = picked?.endDate && problem?.message;
  const awaitsReturn = Boolean(picked) && !picked.endDate;

  function save(stay) {
    onClose();
    onChange(stay);
  }

  const footer = (
    <>
      <Column aria-live="polite">
        <IconLine
          icon={complaint ? 'alert-circle' : 'calendar-outline'}
          color={complaint ? 'bad' : 'muted'}
        >
          {complaint || adviceOn(picked, minDays)}
        </IconLine>
      </Column>
      <Row>
        {clearable && picked && (
          <Button title="Clear" kind="secondary" onPress={() => save(null)} />
        )}
        <Button
          title="Save dates"
          grow
          disabled={!picked || Boolean(problem)}
          onPress={() => save(stayOf(picked))}
        />
      </Row>
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Choose your dates" footer={footer}>
      <Row align="stretch">
        <DateSlot label="Pickup" day={picked?.startDate} active={!picked} />
        <DateSlot label="Return" day={picked?.endDate} active={awaitsReturn} />
      </Row>
      <StayPicker
        today={today}
        blocked={blocked}
        closedDays={closedDays}
        value={picked}
        onChange={(next) => setDraft({ open, picked: next })}
      />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.line,
  },
  activeSlot: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
}));
