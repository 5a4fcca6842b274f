import { addDays, listDays } from '@towfolk/domain/dates';
import { formatDay, formatDayRange } from '@towfolk/domain/format';
import { FLEET_CALENDAR_DAYS } from '@towfolk/domain/hosting';
import { PeriodStepper } from '../../../components/hosting/PeriodStepper';
import { Button, Column, Row, Text } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useStyles } from '../HostScreen.styles';

export const firstDayShown = ({ summary, weeksAhead }) =>
  addDays(summary.today, weeksAhead * FLEET_CALENDAR_DAYS);

export function WeekHeader({ summary, weeksAhead, setWeeksAhead }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const days = listDays(firstDayShown({ summary, weeksAhead }), FLEET_CALENDAR_DAYS);
  return (
    <Column>
      <PeriodStepper
        title={formatDayRange(days[0], days.at(-1))}
        unit="week"
        onStep={(delta) => setWeeksAhead(weeksAhead + delta)}
      >
        {weeksAhead !== 0 && (
          <Button kind="link" compact title="Today" onPress={() => setWeeksAhead(0)} />
        )}
      </PeriodStepper>
      <Row gap={null} aria-hidden style={[styles.weekDays, isNarrow && styles.edgeToEdge]}>
        {days.map((day) => (
          <Column key={day} grow style={[styles.weekDay, day === summary.today && styles.today]}>
            <Text
              variant="label"
              center
              color={day === summary.today ? 'brandText' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDay(day).slice(0, 3)}
            </Text>
            <Text
              variant="strong"
              center
              color={day === summary.today ? 'brandText' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {Number(day.slice(8))}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
