import { weekdayOf } from '@towfolk/domain/dates';
import { getHandoverNames, isDelivered } from '@towfolk/domain/delivery';
import { formatShortDay, formatTime, WEEKDAY_NAMES } from '@towfolk/domain/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Sheet } from '../layout';
import { LocalTimeNote } from '../trips/HandoverTimes';
import { Button, Column, Row, Text } from '../ui';
import { TimeChips } from './TimeChips';

const formatWeekday = (day) => WEEKDAY_NAMES[weekdayOf(day)];

/**
 * Picks among a quote's `pickupTimes` and `returnTimes`. `quote` also has the listing's `timeZone`
 * and `approxCity`. `onChange` gets `{ pickupTime, returnTime }`; a new pickup resets the return.
 */
export function SlotPicker({ quote, onChange }) {
  const [isPickingReturn, setIsPickingReturn] = useState(false);
  const { startDate, endDate, pickupTime, returnTime, pickupTimes, returnTimes } = quote;
  const names = getHandoverNames(quote);
  const returnDay = `${formatWeekday(endDate)}, ${formatShortDay(endDate)}`;

  function changeReturnTime(time) {
    setIsPickingReturn(false);
    onChange({ pickupTime, returnTime: time });
  }

  return (
    <Column gap="sm">
      <Text variant="section" role="heading" aria-level={2}>
        {`${names.pickup} on ${formatWeekday(startDate)}`}
      </Text>
      <Column>
        <TimeChips
          key={startDate}
          label={`${names.pickup} time`}
          times={pickupTimes}
          value={pickupTime}
          onChange={(time) => onChange({ pickupTime: time, returnTime: undefined })}
        />
        <Row style={styles.returnLine}>
          <Text variant="caption" color="muted" grow aria-live="polite">
            {`${isDelivered(quote) ? 'Collected' : 'Back'} by ${returnTime ? formatTime(returnTime) : 'midnight'} on ${returnDay}.`}
          </Text>
          {returnTimes.length > 1 && (
            <Button
              kind="link"
              compact
              title="Change"
              label="Change return time"
              onPress={() => setIsPickingReturn(true)}
            />
          )}
        </Row>
        <LocalTimeNote trip={quote} />
      </Column>
      <Sheet
        open={isPickingReturn}
        onClose={() => setIsPickingReturn(false)}
        title={`${names.return} on ${returnDay}`}
      >
        <TimeChips
          wrap
          label={`${names.return} time`}
          times={returnTimes}
          value={returnTime}
          onChange={changeReturnTime}
        />
        <Text variant="caption" color="muted">
          To keep it later than these, add a day.
        </Text>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({ returnLine: { minHeight: size.target } });
