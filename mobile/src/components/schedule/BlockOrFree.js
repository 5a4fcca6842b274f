import { formatCount } from '@towfolk/domain/format';
import { Button, Row, Text } from '../ui';

/** A sheet's footer for the chosen `days`. `prompt` says what to choose while there are none. */
export function BlockOrFree({ days, blocked, prompt, onChange }) {
  const open = days.filter((day) => !blocked[day]);
  const mine = days.filter((day) => blocked[day] === 'owner');
  const bookedCount = days.length - open.length - mine.length;
  const note = days.length
    ? bookedCount > 0 && `Leaves ${formatCount(bookedCount, 'booked day')} as booked.`
    : prompt;
  const titleOf = (verb, { length }) => (length ? `${verb} ${formatCount(length, 'day')}` : verb);
  return (
    <>
      {note && (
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
