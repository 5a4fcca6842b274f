import { WEEKDAY_NAMES } from '@towfolk/domain/format';
import { formatWindows, listWindows, SLOT_TIMES, WEEKDAYS } from '@towfolk/domain/trips';
import { StyleSheet } from 'react-native';
import { TimeChips } from '../../../../components/calendar';
import { FieldFrame } from '../../../../components/form';
import { Button, Column, Icon, ListRow, Row } from '../../../../components/ui';
import { space } from '../../../../theme';
import { replaceWindows, suggestNextWindow, WEEKEND, WORKDAYS } from './weeklyHours';

function WindowFields({ window: { from, to }, fromLabel, onChange }) {
  return (
    <>
      <FieldFrame label={fromLabel}>
        <TimeChips
          label={fromLabel}
          times={SLOT_TIMES}
          value={from}
          onChange={(time) => onChange({ from: time, to: time > to ? time : to })}
        />
      </FieldFrame>
      <FieldFrame label="Until">
        <TimeChips
          key={from}
          label="Until"
          times={SLOT_TIMES.filter((time) => time >= from)}
          value={to}
          onChange={(time) => onChange({ from, to: time })}
        />
      </FieldFrame>
    </>
  );
}

function DayFields({ weekday, windows, onChange, onCopy }) {
  const nextWindow = suggestNextWindow(windows);
  const [groupName, group] = WEEKEND.includes(weekday)
    ? ['Sat–Sun', WEEKEND]
    : ['Mon–Fri', WORKDAYS];
  return (
    <Column gap="md" style={styles.fields}>
      {windows.map((window, index) => (
        <WindowFields
          key={index}
          window={window}
          fromLabel={index === 0 ? 'From' : 'And from'}
          onChange={(changed) =>
            onChange(windows.map((other) => (other === window ? changed : other)))
          }
        />
      ))}
      <Row spread wrap>
        {nextWindow && (
          <Button
            kind="link"
            compact
            icon="add"
            title="Add hours"
            onPress={() => onChange([...windows, nextWindow])}
          />
        )}
        {windows.length > 0 && (
          <Button
            kind="link"
            compact
            title={windows.length > 1 ? 'Remove these hours' : 'Close this day'}
            onPress={() => onChange(windows.slice(0, -1))}
          />
        )}
      </Row>
      {windows.length > 0 && (
        <Row align="stretch">
          <Button
            kind="secondary"
            compact
            grow
            title={`Use ${groupName}`}
            onPress={() => onCopy(group)}
          />
          <Button
            kind="secondary"
            compact
            grow
            title="Use daily"
            onPress={() => onCopy(WEEKDAYS)}
          />
        </Row>
      )}
    </Column>
  );
}

/** One weekday's row, which expands to edit its windows. */
export function DayHours({ weekday, hours, isExpanded, onToggle, onChange }) {
  const windows = listWindows(hours, weekday);
  function copyWindows(weekdays) {
    onChange(replaceWindows(hours, weekdays, windows));
    onToggle();
  }
  return (
    <>
      <ListRow
        title={WEEKDAY_NAMES[weekday]}
        detail={formatWindows(windows) || 'Closed'}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <DayFields
          weekday={weekday}
          windows={windows}
          onChange={(changed) => onChange(replaceWindows(hours, [weekday], changed))}
          onCopy={copyWindows}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: space.lg } });
