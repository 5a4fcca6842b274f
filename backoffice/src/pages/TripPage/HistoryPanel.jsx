import { Text, Timeline } from '@mantine/core';
import { formatMoment } from '@towfolk/domain/format';
import { formatParty, ROLE_NAMES } from '@towfolk/domain/staff';
import { describeHistory } from '@towfolk/domain/trips';
import { Panel } from '../../components/ui';
import { joinDetails } from '../../utils/format';

const whoDid = ({ actor, byStaff }) =>
  byStaff && actor !== 'staff' ? `Support, as the ${formatParty(actor)}` : ROLE_NAMES[actor];

export const HistoryPanel = ({ trip: { history, timeZone, approxCity } }) => (
  <Panel title="History" note={`${approxCity} time`}>
    <Timeline active={history.length} bulletSize={14} lineWidth={2}>
      {describeHistory({ history }).map((step, index) => (
        <Timeline.Item key={index} title={step.title}>
          <Text size="sm" c="dimmed">
            {joinDetails(formatMoment(step.at, timeZone), whoDid(step), step.causeLabel)}
          </Text>
          <Text size="sm">{step.reason}</Text>
        </Timeline.Item>
      ))}
    </Timeline>
  </Panel>
);
