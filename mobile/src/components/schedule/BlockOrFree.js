import { formatCount } from '@towfolk/domain/format';
import { Button, Row, Text } from '../ui';

/** A sheet's footer for the chosen `days`. `prompt` says what to choose while there are none. */
export function BlockOrFree({ days, blocked, prompt, onChange }) {
  const open = days.filter((day) => !blocked[day]);
  const mine = days.filter((day) => blocked[day] === 'owner');
  const describeUnchanged = (reason, state) => {
    const dayCount = days.filter((day) => blocked[day] === reason).length;
    return dayCount > 0 ? [`Leaves ${formatCount(dayCount, `${state} day`)} as ${state}.`] : [];
  };
  const note = days.length
    ? [...describeUnchanged('booking', 'booked'), ...describeUnchanged('import', 'imported')].join(
        ' ',
      )
    : prompt;
  const titleOf = (verb, { length }) => (length ? `${verb} ${formatCount(length, 'day')}` : verb);
  return (
    <>
      {note !== '' && (
        <Text variant="caption" color="muted" center>
          {note}
        </Text>
      )}
      <Row>
        {mine.length > 0 && (
          <Button
            grow
            kind="secondary"
            title={titleOf('Free', mine)}
            onPress={() => onChange({ free: mine })}
          />
        )}
        {(open.length > 0 || !mine.length) && (
          <Button
            grow
            title={titleOf('Block', open)}
            disabled={!open.length}
            onPress={() => onChange({ block: open })}
          />
        )}
      </Row>
    </>
  );
}
