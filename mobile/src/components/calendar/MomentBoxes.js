import { FieldFrame } from '../form';
import { MomentInput } from './MomentInput';

function MomentBox({ mode, value, onChange, min, max, label, optional, hint, error, grow }) {
  return (
    <FieldFrame {...{ label, optional, hint, error, grow }}>
      <MomentInput {...{ mode, label, value, onChange, min, max, error }} />
    </FieldFrame>
  );
}

/** A field for a YYYY-MM-DD day, between the optional `min` and `max`. */
export const DayBox = (props) => <MomentBox mode="date" {...props} />;

/** A field for an HH:mm time. */
export const TimeBox = (props) => <MomentBox mode="time" {...props} />;
